import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { STATUS_LABELS, isOverdue } from '../../../domain';
import { isHeading, type ListItem, type TaskFilter } from '../../services/taskList';
import { space, statusColors } from '../../theme';
import { toDayString } from '../../utils/dates';
import { formatAmount } from '../../utils/format';
import { Text } from '../ui';
import { TaskRow } from './TaskRow';

type ListProps = 'refreshing' | 'onRefresh' | 'ListHeaderComponent' | 'ListEmptyComponent';

interface Props extends Pick<FlashListProps<ListItem>, ListProps> {
  items: ListItem[];
  /** A new one scrolls the list to its top. */
  filter: TaskFilter;
  board: boolean;
  now: number;
}

const keyOf = (item: ListItem) => (isHeading(item) ? item.heading : item.id);
const typeOf = (item: ListItem) => (isHeading(item) ? 'heading' : 'task');
// A new task at the top must come into view, not be added above it.
const NO_ANCHOR = { disabled: true };

export function TaskList({ items, filter, board, now, ...list }: Props) {
  const ref = useRef<FlashListRef<ListItem>>(null);
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) =>
      isHeading(item) ? (
        <Text
          role="heading"
          aria-level={2}
          variant="overline"
          color={statusColors[item.heading]}
          style={styles.heading}
        >
          {`${STATUS_LABELS[item.heading]} · ${formatAmount(item.count)}`}
        </Text>
      ) : (
        <TaskRow task={item} board={board} today={toDayString(now)} overdue={isOverdue(item, now)} />
      ),
    [board, now],
  );

  return (
    <FlashList
      {...list}
      ref={ref}
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={styles.list}
      testID="task-list"
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md, paddingTop: space.sm + space.xs, paddingBottom: space.sm },
  list: { paddingBottom: space.lg },
});
