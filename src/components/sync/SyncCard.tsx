import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { useEngine, useSyncStatus } from '../../hooks/workspace';
import { isNotice, isWaiting } from '../../services/sync';
import { colors, space } from '../../theme';
import { formatAge } from '../../utils/dates';
import { formatCount } from '../../utils/format';
import { Button, Callout, Card, Icon, Text, toast, type IconName } from '../ui';

type Look = { icon: IconName; color: string; title: string };

function lookOf({ pending, noticeText, offline, problem }: ReturnType<typeof useSyncSummary>): Look {
  if (pending > 0)
    return {
      icon: 'cloud-upload-outline',
      color: colors.warning,
      title: `${formatCount(pending, 'upload')} waiting to send`,
    };
  if (noticeText)
    return { icon: 'alert-circle-outline', color: colors.error, title: 'Some work did not go through' };
  if (offline || problem)
    return { icon: 'cloud-off-outline', color: colors.warning, title: 'Nothing is waiting to send' };
  return { icon: 'cloud-check-outline', color: colors.success, title: 'Everything is sent' };
}

export function SyncCard() {
  const engine = useEngine();
  const summary = useSyncSummary();
  const syncedAt = useSyncStatus((status) => status.syncedAt);
  const unreadable = useSyncStatus((status) => status.unreadable);
  const now = useNow();
  const { icon, color, title } = lookOf(summary);

  async function syncNow() {
    const before = engine.status.entries.filter(isNotice).length;
    const finished = await engine.syncNow();
    const { pullProblem, entries } = engine.status;
    // Work that was just overridden or refused has raised its own notice.
    if (entries.filter(isNotice).length > before) return;
    if (finished) return toast({ kind: 'success', title: 'Up to date' });
    const detail = pullProblem ?? entries.find(isWaiting)?.problem;
    toast({ kind: 'warning', title: 'Could not finish syncing', detail });
  }

  return (
    <Card stripe={color} contentStyle={styles.card}>
      <View style={styles.head}>
        <Icon name={icon} size={32} color={color} />
        <View style={styles.words}>
          <Text variant="heading">{title}</Text>
          <Text tone="muted">
            {syncedAt === null ? 'Not synced yet' : `Last synced ${formatAge(syncedAt, now)}`}
          </Text>
        </View>
      </View>
      {summary.problem ? <Text tone="warning">{summary.problem}</Text> : null}
      {summary.storageFull && (
        <Callout
          kind="error"
          message="This device is out of space, so new tasks are not kept for offline use. Free some space."
        />
      )}
      {unreadable > 0 && (
        <Callout
          kind="error"
          message={`This version of the app cannot read ${formatCount(unreadable, 'saved change')}. Update the app, and do not sign out.`}
        />
      )}
      <Button label="Sync now" icon="sync" onPress={syncNow} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
