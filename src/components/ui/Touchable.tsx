import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and shows the press. */
export function Touchable({ role = 'button', style, onPress, disabled, ...rest }: Props) {
  // react-native-web presses only buttons with the space bar; keyboard users expect it of choices too.
  const keys = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown: (event: { nativeEvent: { key: string }; preventDefault: () => void }) => {
        if (event.nativeEvent.key !== ' ' || disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...keys}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
