import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useEngine, useSyncStatus } from '../../hooks/workspace';
import { uploadKind, uploadValues, type Upload } from '../../services/entryText';
import { isNotice, isOnlyHere, isWaiting } from '../../services/sync';
import { colors, space } from '../../theme';
import { formatDateTime, formatDuration } from '../../utils/dates';
import { formatCount } from '../../utils/format';
import { Badge, Button, Card, InfoRow, ProgressBar, Text, confirm } from '../ui';
import { showFailure } from './showFailure';

const STATES = {
  waiting: { label: 'Waiting', color: colors.warning },
  sent: { label: 'Sent', color: colors.success },
  overridden: { label: 'Overridden', color: colors.warning },
  refused: { label: 'Refused', color: colors.error },
  lost: { label: 'Missing on server', color: colors.error },
};
const MOST_VALUES = 100;

function NextTry({ at }: { at: number }) {
  const wait = at - useNow(1_000);
  return <Text tone="muted">{wait < 1_000 ? 'Next try now' : `Next try in ${formatDuration(wait)}`}</Text>;
}

/** One upload or notice: what it holds, where it stands, and what can be done about it. */
export function EntryCard({ upload }: { upload: Upload }) {
  const [entry] = upload;
  const engine = useEngine();
  const progress = useSyncStatus(({ sending }) =>
    sending && upload.some(({ key }) => key === sending.key) ? sending.progress : null,
  );
  const retryAt = useSyncStatus((status) =>
    isWaiting(entry) && entry.attempts > 0 ? status.nextRetryAt : null,
  );
  const values = uploadValues(upload, engine.records);
  const { label, color } = STATES[entry.state];

  async function dismiss() {
    const agreed =
      !isOnlyHere(entry) ||
      (await confirm({
        title: 'Discard this work?',
        message: 'It is only on this device, and the office will not get it.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep',
        destructive: true,
      }));
    if (agreed) await engine.dismiss(entry.key).catch(showFailure);
  }

  return (
    <Card stripe={color} style={styles.card} contentStyle={styles.content}>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="heading" numberOfLines={3}>
            {entry.subject}
          </Text>
          <Text variant="caption" tone="muted">
            {`${uploadKind(upload)} · ${formatDateTime(entry.item.createdAt)}`}
          </Text>
        </View>
        <Badge {...(progress === null ? { label, color } : { label: 'Sending', color: colors.info })} />
      </View>
      {progress ? <ProgressBar value={progress} label={`Sending ${entry.subject}`} /> : null}
      {values.length > 0 && (
        <View>
          {values.slice(0, MOST_VALUES).map(({ path, label: name, text, lost }, index) => (
            <InfoRow
              key={path}
              label={lost ? `${name} (not applied)` : name}
              value={text}
              tone={lost ? 'warning' : undefined}
              last={index === values.length - 1}
            />
          ))}
          {values.length > MOST_VALUES && (
            <Text tone="muted">{formatCount(values.length - MOST_VALUES, 'more value')}</Text>
          )}
        </View>
      )}
      {entry.problem ? <Text tone={isWaiting(entry) ? 'muted' : 'default'}>{entry.problem}</Text> : null}
      {retryAt !== null && <NextTry at={retryAt} />}
      {isNotice(entry) && (
        <View style={styles.row}>
          <Button grow compact variant="secondary" label="Dismiss" onPress={dismiss} />
          {isOnlyHere(entry) && (
            <Button
              grow
              compact
              label="Send again"
              onPress={() => engine.retry(entry.key).catch(showFailure)}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.md, marginBottom: space.sm },
  content: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  words: { flex: 1 },
});
