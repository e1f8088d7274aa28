import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../theme';
import { Page, useWideLayout } from '../ui';

interface Props {
  map: ReactNode;
  /** The map's share of a narrow screen, against 1 for the panel. */
  mapShare: number;
  actions: ReactNode;
  children: ReactNode;
}

/** A map above a scrolling panel, or beside it on a wide window. */
export function MapAndPanel({ map, mapShare, actions, children }: Props) {
  const wide = useWideLayout();
  return (
    <View style={[styles.fill, wide && styles.row]}>
      <View style={[styles.map, { flex: mapShare }, wide && styles.fill]}>{map}</View>
      <View style={wide ? styles.side : styles.fill}>
        <Page actions={actions}>{children}</Page>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  map: { backgroundColor: colors.mapLand },
  side: { width: sizes.dialog },
});
