import { Platform, StyleSheet, Switch, View } from 'react-native';
import { colors, sizes, space } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchRow({ label, hint, value, onChange, disabled, testID }: Props) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
      testID={testID}
    >
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View aria-hidden style={[styles.picture, disabled && styles.disabled]}>
        {Platform.OS === 'web' ? (
          // The web Switch holds an input of its own, which may not sit inside another control.
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        ) : (
          <Switch
            value={value}
            trackColor={{ false: colors.outline, true: colors.primaryLight }}
            thumbColor={colors.surface}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  words: { flex: 1, gap: 2 },
  picture: { pointerEvents: 'none' },
  disabled: { opacity: 0.45 },
  track: {
    width: 48,
    padding: 3,
    borderRadius: 14,
    backgroundColor: colors.outline,
    alignItems: 'flex-start',
  },
  trackOn: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.surface },
});
