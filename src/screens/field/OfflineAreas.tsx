import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../domain';
import { AreaCard } from '../../components/offline/AreaCard';
import { AreaMap } from '../../components/offline/AreaMap';
import { MapAndPanel } from '../../components/offline/MapAndPanel';
import { Button, EmptyState, Loading, Page, ProgressBar, Text } from '../../components/ui';
import { useOfflineAreas } from '../../hooks/useOfflineAreas';
import type { Viewpoint } from '../../services/map/scene';
import { totalBytes } from '../../services/offline/size';
import { space } from '../../theme';
import { formatBytes } from '../../utils/format';

export function OfflineAreas() {
  const navigation = useNavigation();
  const { areas, progress, failure, retry } = useOfflineAreas();
  const [asked, setAsked] = useState<{ id: string; view: Viewpoint }>();

  if (failure) {
    const action = { label: 'Try again', onPress: retry };
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Offline areas could not be read."
        hint={failure}
        action={action}
      />
    );
  }
  if (!areas) return <Loading />;

  const add = (
    <Button grow icon="plus" label="New area" onPress={() => navigation.navigate('NewOfflineArea')} />
  );
  const shown = areas.find(({ id }) => id === asked?.id) ?? areas[0];
  if (!shown) {
    return (
      <Page actions={add} scroll={false}>
        <EmptyState
          icon="map-outline"
          title="No offline areas yet."
          hint="Download the map of a place before you go there, and it shows with no signal."
        />
      </Page>
    );
  }

  const used = totalBytes(areas);
  return (
    <MapAndPanel
      map={<AreaMap area={shown} asked={shown.id === asked?.id ? asked.view : undefined} />}
      mapShare={0.5}
      actions={add}
    >
      <View style={styles.usage}>
        <Text variant="label">{`${formatBytes(used)} of ${formatBytes(LIMITS.offlineBytes)} used`}</Text>
        <ProgressBar value={used / LIMITS.offlineBytes} label="Space used by offline areas" />
      </View>
      {areas.map((area) => (
        <AreaCard
          key={area.id}
          area={area}
          progress={progress[area.id]}
          onShow={() => setAsked({ id: area.id, view: { bounds: area.bbox } })}
        />
      ))}
    </MapAndPanel>
  );
}

const styles = StyleSheet.create({ usage: { gap: space.sm } });
