import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS, isOverdue } from '../../../domain';
import { TaskMap } from '../../components/map/TaskMap';
import { NoTasks } from '../../components/taskList/NoTasks';
import { TaskFilters } from '../../components/taskList/TaskFilters';
import { TaskRow } from '../../components/taskList/TaskRow';
import { Button, CountPill, IconButton, Page, Text, useWideLayout } from '../../components/ui';
import { useRefresh } from '../../hooks/useRefresh';
import { useTaskList } from '../../hooks/useTaskList';
import { NO_FILTER, type ListItem } from '../../services/taskList';
import { colors, space, statusColors } from '../../theme';
import { formatAmount } from '../../utils/format';

const LIST_PANE_WIDTH = 480;

/** A worker's tasks, or the Dispatcher board. */
export function TasksTab() {
  const navigation = useNavigation();
  const [filter, setFilter] = useState(NO_FILTER);
  const { board, total, groups, items, shown, unsent, now } = useTaskList(filter);
  const { refresh, pull, refreshing } = useRefresh();
  const withMap = useWideLayout() && board;

  const renderItem = ({ item }: { item: ListItem }) =>
    item.type === 'task' ? (
      <TaskRow
        task={item.task}
        board={board}
        overdue={isOverdue(item.task, now)}
        unsent={unsent.has(item.task.id)}
      />
    ) : (
      <Text
        role="heading"
        aria-level={2}
        variant="overline"
        color={statusColors[item.status]}
        style={styles.group}
      >
        {`${STATUS_LABELS[item.status]} · ${formatAmount(item.count)}`}
      </Text>
    );

  return (
    <View style={styles.panes}>
      <View style={withMap ? styles.listPane : styles.fill}>
        <Page scroll={false}>
          <View style={styles.head}>
            <View style={styles.title}>
              <Text role="heading" aria-level={1} variant="title" style={styles.shrink}>
                {withMap ? 'Dispatcher board' : 'Tasks'}
              </Text>
              {total > 0 && <CountPill count={shown.length} />}
            </View>
            <IconButton icon="refresh" label="Refresh" onPress={refresh} />
            {board && <Button compact label="+ New task" onPress={() => navigation.navigate('TaskEditor')} />}
          </View>
          <FlashList
            data={items}
            renderItem={renderItem}
            keyExtractor={(item) => (item.type === 'task' ? item.task.id : item.status)}
            getItemType={(item) => item.type}
            refreshing={refreshing}
            onRefresh={pull}
            keyboardShouldPersistTaps="handled"
            // A new task at the top must come into view, not be added above it.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              total > 0 ? (
                <TaskFilters
                  filter={filter}
                  groups={groups}
                  board={board}
                  onChange={(change) => setFilter((before) => ({ ...before, ...change }))}
                />
              ) : null
            }
            ListEmptyComponent={
              <NoTasks
                filtered={total > 0}
                board={board}
                onClear={() => setFilter(NO_FILTER)}
                onRetry={refresh}
              />
            }
          />
        </Page>
      </View>
      {withMap && (
        <View style={styles.fill}>
          <TaskMap tasks={shown} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderRightColor: colors.border },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  group: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.sm },
  list: { paddingBottom: space.lg },
});
