import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { useWideLayout } from './useWideLayout';

interface Props {
  first: ReactNode;
  second: ReactNode;
  ref?: Ref<View>;
}

/** Side by side at a desk, and one above the other on a phone. Give its Page `maxWidth={sizes.spread}`. */
export function Columns({ first, second, ref }: Props) {
  const wide = useWideLayout();
  const column = [styles.stack, wide && styles.half];
  return (
    <View ref={ref} collapsable={false} style={[styles.stack, wide && styles.row]}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  half: { flex: 1 },
});
