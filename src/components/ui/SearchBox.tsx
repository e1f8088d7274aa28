import { useState } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors, space } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { inputStyles } from './inputStyles';

interface Props extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing' | 'testID'> {
  /** The placeholder and the spoken name, such as "Search users". */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchBox({ label, style, onFocus, ...input }: Props) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[inputStyles.box, styles.box, focused && inputStyles.focused, style]}>
      <Icon name="magnify" size={22} />
      <TextInput
        {...input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => setFocused(false)}
        style={[inputStyles.text, styles.text]}
      />
      {input.value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          color={colors.textMuted}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: space.sm + space.xs },
  text: { paddingHorizontal: space.sm },
});
