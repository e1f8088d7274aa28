import { StyleSheet, View } from 'react-native';
import { useEngine, useList } from '../../hooks/workspace';
import { messageOf } from '../../services/api';
import { deleteArea, pauseArea, resumeArea } from '../../services/offline';
import { nameOf, type Area } from '../../services/offline/areas';
import { formatExtent } from '../../services/offline/rectangle';
import { colors, space } from '../../theme';
import { formatDay } from '../../utils/dates';
import { formatBytes } from '../../utils/format';
import { Badge, Button, Card, ProgressBar, Text, confirm, toast } from '../ui';

const LOOKS = {
  downloading: { label: 'Downloading', color: colors.info, icon: 'download' },
  ready: { label: 'Ready offline', color: colors.success, icon: 'check' },
  incomplete: { label: 'Incomplete', color: colors.warning, icon: 'alert-outline' },
  expired: { label: 'Expired', color: colors.textMuted, icon: 'clock-outline' },
} as const;

function noteOf({ state, problem, savedAt, expiresAt }: Area): string {
  if (state === 'expired') return 'The map provider allows 30 days on a device, so this map was erased.';
  if (state === 'incomplete')
    return problem ?? 'The download stopped before the end. Resume to get the rest.';
  return `Saved ${formatDay(savedAt ?? 0)}${expiresAt ? `, kept until ${formatDay(expiresAt)}` : ''}`;
}

interface Props {
  area: Area;
  /** From 0 to 1 while it downloads. */
  progress: number | undefined;
  onShow: () => void;
}

export function AreaCard({ area, progress, onShow }: Props) {
  const engine = useEngine();
  const layers = useList('layer').filter(({ id }) => area.layerIds.includes(id));
  const name = nameOf(area);
  const look = LOOKS[progress === undefined ? area.state : 'downloading'];
  const hasTiles = area.sizeBytes > area.layerBytes;
  const contents = [...(hasTiles ? ['Base map'] : []), ...layers.map((layer) => layer.name)].join(', ');
  const resume = area.state === 'expired' ? 'Download again' : 'Resume';

  async function remove() {
    const message = 'Its base map will no longer show without a connection. Tasks and layers stay.';
    if (
      !(await confirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete area', destructive: true }))
    )
      return;
    await deleteArea(area.id).catch((error: unknown) =>
      toast({ kind: 'error', title: `${name} was not deleted`, detail: messageOf(error) }),
    );
  }

  const action = (label: string, onPress: () => unknown, variant: 'secondary' | 'quiet') => (
    <Button
      key={label}
      compact
      label={label}
      aria-label={`${label}: ${name}`}
      variant={variant}
      onPress={onPress}
    />
  );

  return (
    <Card stripe={look.color} contentStyle={styles.content}>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} variant="heading">
          {name}
        </Text>
        <Badge {...look} />
      </View>
      <Text>{`${formatBytes(area.sizeBytes)} · ${formatExtent(area.bbox)}`}</Text>
      {contents ? <Text tone="muted">{contents}</Text> : null}
      {progress === undefined ? (
        <Text variant="caption" tone={area.state === 'incomplete' ? 'warning' : 'muted'} aria-live="polite">
          {noteOf(area)}
        </Text>
      ) : (
        <>
          <ProgressBar value={progress} label={`Download of ${name}`} color={look.color} />
          <Text variant="caption" tone="muted">
            {`${Math.floor(progress * 100)}% · Keep the app open until it finishes.`}
          </Text>
        </>
      )}
      <View style={styles.actions}>
        {progress !== undefined
          ? action('Pause', () => pauseArea(area.id), 'secondary')
          : area.state !== 'ready' && action(resume, () => resumeArea(area.id, engine), 'secondary')}
        {action('Show on map', onShow, 'quiet')}
        {action('Delete', remove, 'quiet')}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.xs, paddingBottom: space.sm },
  head: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: space.xs,
    gap: space.xs,
  },
});
