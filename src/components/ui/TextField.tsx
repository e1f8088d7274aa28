import { useState, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '../../theme';
import { IconButton } from './IconButton';
import { inputStyles } from './inputStyles';
import { Labeled, type FieldProps } from './Labeled';

interface Props extends FieldProps, Omit<TextInputProps, 'style' | 'secureTextEntry' | 'editable'> {
  /** Hides the text, with a button that reveals it. */
  secure?: boolean;
  /** One line high at first, and taller as the text wraps. */
  grows?: boolean;
  ref?: Ref<TextInput>;
}

// A phone grows a multiline input by itself, and would take `rows` as its greatest height.
const GROWING = { multiline: true, ...(Platform.OS === 'web' && { rows: 1 }) };

export function TextField({
  label,
  required,
  hint,
  error,
  disabled,
  secure,
  grows,
  onFocus,
  onBlur,
  ...input
}: Props) {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Labeled label={label} required={required} hint={hint} error={error}>
      <View
        style={[
          inputStyles.box,
          focused && inputStyles.focused,
          !!error && inputStyles.invalid,
          disabled && inputStyles.disabled,
        ]}
      >
        <TextInput
          aria-label={label}
          aria-required={required}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          editable={!disabled}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={2}
          {...(secure && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
          {...(grows && GROWING)}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            inputStyles.text,
            input.multiline && styles.multiline,
            (grows || input.multiline) && styles.growing,
          ]}
        />
        {secure && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide password' : 'Show password'}
            color={colors.textMuted}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Labeled>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  growing: { maxHeight: 220, ...(Platform.OS === 'web' && { fieldSizing: 'content' }) },
});
