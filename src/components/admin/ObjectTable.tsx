import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import type { AttributeDef, LayerObject } from '../../../domain';
import { colors, sizes, space } from '../../theme';
import { Text, Touchable } from '../ui';

const COLUMN_WIDTH = 152;

interface Props {
  columns: readonly AttributeDef[];
  rows: readonly LayerObject[];
  textOf: (object: LayerObject, column: AttributeDef) => string;
  onOpen: (object: LayerObject) => void;
}

/** Scrolls both ways, with the header kept in view. */
export function ObjectTable({ columns, rows, textOf, onOpen }: Props) {
  const { fontScale } = useWindowDimensions();
  const width = columns.length * COLUMN_WIDTH * Math.min(fontScale, 2);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.sheet, { width }]}
    >
      <View style={styles.fill}>
        <View style={[styles.row, styles.head]}>
          {columns.map(({ key, label }) => (
            <Text key={key} variant="label" tone="primary" numberOfLines={2} style={styles.cell}>
              {label}
            </Text>
          ))}
        </View>
        <FlashList
          data={rows}
          extraData={textOf}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => {
            const cells = columns.map((column) => ({ ...column, text: textOf(item, column) }));
            return (
              <Touchable
                aria-label={cells.map(({ label, text }) => `${label}: ${text || 'empty'}`).join(', ')}
                style={styles.row}
                onPress={() => onOpen(item)}
              >
                {cells.map(({ key, text }) => (
                  <Text key={key} numberOfLines={2} tone={text ? 'default' : 'muted'} style={styles.cell}>
                    {text || '–'}
                  </Text>
                ))}
              </Touchable>
            );
          }}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sheet: { minWidth: '100%' },
  fill: { flex: 1 },
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  head: { backgroundColor: colors.primaryPale },
  cell: { flex: 1, minWidth: 0, paddingHorizontal: space.sm, paddingVertical: space.xs },
});
