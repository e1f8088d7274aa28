import { StyleSheet, View } from 'react-native';
import type { Hit } from '../../services/map/hits';
import { colors, radius, shadows, sizes, space } from '../../theme';
import { formatAmount } from '../../utils/format';
import { IconButton, Text } from '../ui';
import { CARDS } from './cards';

/** All that one tap touched, and which of them is shown. */
export interface Picked {
  hits: readonly Hit[];
  at: number;
}

interface Props {
  picked: Picked;
  onChange: (picked: Picked | null) => void;
}

/** The card of what was tapped. Where pins overlap, arrows step through them all. */
export function HitCard({ picked: { hits, at }, onChange }: Props) {
  const { kind, id } = hits[at]!;
  const Content = CARDS[kind];
  const step = (by: number) => onChange({ hits, at: (at + by + hits.length) % hits.length });
  return (
    <View style={styles.room}>
      <View style={styles.card} testID="map-card">
        <Content key={id} id={id} onClose={() => onChange(null)} />
        {hits.length > 1 && (
          <View style={styles.pager}>
            <IconButton icon="chevron-left" label="Previous at this spot" onPress={() => step(-1)} />
            <Text variant="captionStrong" tone="muted" aria-live="polite">
              {`${formatAmount(at + 1)} of ${formatAmount(hits.length)} at this spot`}
            </Text>
            <IconButton icon="chevron-right" label="Next at this spot" onPress={() => step(1)} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Below the middle of the map, where the object is, and above the credits.
  room: {
    position: 'absolute',
    top: '54%',
    left: space.md,
    right: space.md,
    bottom: sizes.touch + space.xs,
    maxWidth: sizes.dialog,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  card: { flexShrink: 1, borderRadius: radius.lg, backgroundColor: colors.surface, ...shadows.floating },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
});
