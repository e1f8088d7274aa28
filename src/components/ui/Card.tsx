import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, shadows, sizes, space } from '../../theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** The colour of the left stripe. */
  stripe?: string;
  onPress?: () => void;
  /** The spoken name of a pressable card; without it, its text is read. */
  label?: string;
  /** Controls of a pressable card go here, since a button may not hold another. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, stripe, onPress, label, footer, style, contentStyle, testID }: Props) {
  const content = [styles.content, contentStyle];
  return (
    <View style={[styles.card, stripe ? [styles.striped, { borderLeftColor: stripe }] : null, style]}>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={content} testID={testID}>
          {children}
        </Touchable>
      ) : (
        <View style={content} testID={testID}>
          {children}
        </View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radius.lg, ...shadows.card },
  striped: { borderLeftWidth: sizes.stripe },
  content: { padding: space.md, gap: space.sm, borderRadius: radius.lg },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.md, paddingTop: 0 },
});
