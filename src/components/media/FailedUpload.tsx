import { StyleSheet, View } from 'react-native';
import type { Media } from '../../../domain';
import { useEngine, useSyncStatus } from '../../hooks/workspace';
import { space } from '../../theme';
import { showFailure } from '../sync/showFailure';
import { Button, Callout, confirm } from '../ui';
import { nounOf, whenOf } from './words';

export function FailedUpload({ media }: { media: Media }) {
  const engine = useEngine();
  const problem = useSyncStatus(({ entries }) => entries.find(({ key }) => key === media.id)?.problem);

  async function remove() {
    const sure = await confirm({
      title: `Remove this ${media.type}?`,
      message: 'The office has no copy of it.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (sure) await engine.dismiss(media.id).catch(showFailure);
  }

  return (
    <View style={styles.stack}>
      <Callout
        kind="error"
        title={`${nounOf(media)} from ${whenOf(media)} was not sent`}
        message={problem ?? 'The server does not have it.'}
      />
      <View style={styles.row}>
        <Button
          label="Retry"
          variant="secondary"
          compact
          grow
          onPress={() => engine.retry(media.id).catch(showFailure)}
        />
        <Button label="Remove" variant="danger" compact grow onPress={remove} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
});
