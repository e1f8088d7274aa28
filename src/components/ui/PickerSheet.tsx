import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../theme';
import { matcherFor, searchKey } from '../../utils/text';
import type { Option } from './ChoiceChips';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<T extends string> {
  visible: boolean;
  title: string;
  options: readonly Option<T>[];
  value?: T | null;
  /** The sheet asks to close after this. */
  onChange: (value: T) => void;
  onClose: () => void;
  /** Says what to do when there are no options at all. */
  emptyHint?: string;
}

export function PickerSheet<T extends string>(props: Props<T>) {
  return (
    <Sheet visible={props.visible} title={props.title} onClose={props.onClose} scroll={false}>
      <OptionList {...props} />
    </Sheet>
  );
}

function OptionList<T extends string>({ options, value, onChange, onClose, emptyHint }: Props<T>) {
  const [query, setQuery] = useState('');
  const typed = searchKey(useDeferredValue(query)).trim();
  const searching = typed !== '';
  const index = useMemo(
    () => (searching ? options.map(({ label, detail = '' }) => searchKey(`${label} ${detail}`)) : null),
    [options, searching],
  );
  const matches = useMemo(() => {
    const holdsWords = matcherFor(typed);
    return index ? options.filter((_, at) => holdsWords(index[at]!)) : options;
  }, [options, index, typed]);

  if (options.length === 0)
    return <EmptyState icon="format-list-bulleted" title="Nothing to choose from." hint={emptyHint} />;
  return (
    <>
      <SearchBox label="Search" value={query} onChangeText={setQuery} style={styles.search} />
      <FlashList
        data={matches}
        extraData={value}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState icon="magnify" title="No matches." hint="Try fewer or other words." />
        }
        renderItem={({ item }) => (
          <Touchable
            role="radio"
            aria-checked={item.value === value}
            style={[styles.row, item.value === value && styles.chosen]}
            onPress={() => {
              onChange(item.value);
              onClose();
            }}
          >
            <View style={styles.words}>
              <Text variant="input">{item.label}</Text>
              {item.detail ? (
                <Text variant="caption" tone="muted">
                  {item.detail}
                </Text>
              ) : null}
            </View>
            {item.value === value && <Icon name="check" size={22} color={colors.primary} />}
          </Touchable>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.md, marginBottom: space.sm },
  row: {
    minHeight: sizes.control + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  chosen: { backgroundColor: colors.primaryPale },
  words: { flex: 1, gap: 2 },
});
