import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { IconButton, SearchBox } from '../ui';

interface Props {
  label: string;
  query: string;
  onSearch: (query: string) => void;
  add?: { label: string; onPress: () => void };
}

/** The top of a list. */
export function SearchAndAdd({ label, query, onSearch, add }: Props) {
  return (
    <View style={styles.bar}>
      <SearchBox label={label} value={query} onChangeText={onSearch} style={styles.search} />
      {add && <IconButton variant="filled" icon="plus" {...add} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    paddingBottom: space.sm + space.xs,
  },
  search: { flex: 1 },
});
