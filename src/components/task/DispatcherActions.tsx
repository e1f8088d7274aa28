import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button, confirm } from '../ui';

export function DispatcherActions({ taskId, onCancel }: { taskId: string; onCancel: () => Promise<void> }) {
  const navigation = useNavigation();

  async function cancel() {
    const sure = await confirm({
      title: 'Cancel this task?',
      message: "It leaves the worker's list at their next sync. This cannot be undone.",
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep task',
      destructive: true,
    });
    if (sure) await onCancel();
  }

  return (
    <View style={styles.row}>
      <Button grow label="Cancel task" variant="danger" onPress={cancel} />
      <Button
        grow
        label="Edit"
        icon="pencil-outline"
        variant="secondary"
        onPress={() => navigation.navigate('TaskEditor', { taskId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexGrow: 1, gap: space.sm } });
