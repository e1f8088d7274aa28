import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WorkingOrg } from '../../components/admin/WorkingOrg';
import { TaskMap } from '../../components/map/TaskMap';
import { NoTasks } from '../../components/taskList/NoTasks';
import { TaskFilters } from '../../components/taskList/TaskFilters';
import { TaskList } from '../../components/taskList/TaskList';
import { Button, CountPill, IconButton, Page, SearchBox, Text, useWideLayout } from '../../components/ui';
import { useRefresh } from '../../hooks/useRefresh';
import { useTaskList } from '../../hooks/useTaskList';
import { NO_FILTER, type TaskFilter } from '../../services/taskList';
import { colors, sizes, space } from '../../theme';

const LIST_PANE_WIDTH = 480;
/** A worker gets the search box once their list runs past a screen or two. */
const SEARCH_FROM = 10;

const BoardMap = memo(TaskMap);

/** A worker's tasks, or the Dispatcher board. */
export function TasksTab() {
  const navigation = useNavigation();
  const [filter, setFilter] = useState(NO_FILTER);
  const { board, total, groups, items, shown, now } = useTaskList(filter);
  const { refresh, pull, refreshing } = useRefresh();
  const desk = useWideLayout() && board;

  const narrow = (change: Partial<TaskFilter>) => setFilter((before) => ({ ...before, ...change }));
  const search = (total >= (board ? 1 : SEARCH_FROM) || filter.query !== '') && (
    <SearchBox
      label="Search tasks"
      value={filter.query}
      onChangeText={(query) => narrow({ query })}
      style={desk ? styles.deskSearch : styles.search}
    />
  );
  const filters = total > 0 && (
    <TaskFilters filter={filter} groups={groups} board={board} onChange={narrow} />
  );

  return (
    <Page scroll={false} maxWidth={desk ? '100%' : sizes.readable}>
      <View style={desk && styles.toolbar}>
        <View style={styles.head}>
          <View style={styles.title}>
            <Text role="heading" aria-level={1} variant="title" style={styles.shrink}>
              {board ? 'Dispatcher board' : 'Tasks'}
            </Text>
            {/* A phone has no room for it beside the board's title and button. */}
            {total > 0 && (desk || !board) && <CountPill count={shown.length} />}
          </View>
          {desk && search}
          <IconButton icon="refresh" label="Refresh" onPress={refresh} />
          {board && <Button compact label="+ New task" onPress={() => navigation.navigate('TaskEditor')} />}
        </View>
        <View style={styles.org}>
          <WorkingOrg />
        </View>
        {desk && filters}
      </View>
      <View style={styles.panes}>
        <View style={desk ? styles.listPane : styles.fill}>
          <TaskList
            items={items}
            filter={filter}
            board={board}
            now={now}
            refreshing={refreshing}
            onRefresh={pull}
            ListHeaderComponent={
              desk ? null : (
                <>
                  {search}
                  {filters}
                </>
              )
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
        </View>
        {desk && (
          <View style={styles.fill}>
            <BoardMap tasks={shown} />
          </View>
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingVertical: space.xs,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  org: { flexDirection: 'row', paddingHorizontal: space.md },
  title: { flexGrow: 1, flexBasis: 120, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrink: { flexShrink: 1 },
  search: { marginHorizontal: space.md, marginTop: 1, marginBottom: space.xs },
  deskSearch: { width: 340 },
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderRightColor: colors.border },
});
