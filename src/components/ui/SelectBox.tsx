import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { inputStyles } from './inputStyles';
import { Labeled, type FieldProps } from './Labeled';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
  /** The chosen value in words. */
  text: string | null | undefined;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that looks like an input and opens a chooser. */
export function SelectBox({
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  disabled,
  testID,
  ...field
}: Props) {
  return (
    <Labeled {...field}>
      <View style={[inputStyles.box, !!field.error && inputStyles.invalid, disabled && inputStyles.disabled]}>
        <Touchable
          aria-label={`${field.label}: ${text || placeholder}`}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.opener}
          testID={testID}
        >
          <Text variant="input" tone={text ? 'default' : 'muted'} style={styles.text}>
            {text || placeholder}
          </Text>
          {!disabled && <Icon name={icon} size={22} />}
        </Touchable>
        {text && onClear && !disabled ? (
          <IconButton
            icon="close"
            label={`Clear ${field.label}`}
            color={colors.textMuted}
            onPress={onClear}
          />
        ) : null}
      </View>
    </Labeled>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm + space.xs,
    borderRadius: radius.md,
  },
  text: { flex: 1 },
});
