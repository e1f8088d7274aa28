import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  color?: string;
}

export function ProgressBar({ value, label, color = colors.primaryLight }: Props) {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: radius.sm, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.sm },
});
