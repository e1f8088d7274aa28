import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isActive, type Bbox, type LatLng } from '../../../domain';
import { useLayerSources, useMapLayers } from '../../hooks/useLayerObjects';
import { useMapView } from '../../hooks/useMapView';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import { useList } from '../../hooks/workspace';
import { markSource, taskSource, viewOf } from '../../services/map/scene';
import {
  bboxOf,
  cornersOf,
  cornersOfView,
  outlinesOf,
  pointsAt,
  withTap,
} from '../../services/offline/rectangle';
import { colors, shadows, sizes, space } from '../../theme';
import { LocateButton } from '../map/LocateButton';
import { MapCanvas } from '../map/MapCanvas';
import { Button } from '../ui';

interface Props {
  hiddenLayerIds: readonly string[];
  corners: readonly LatLng[];
  onChange: (corners: readonly LatLng[]) => void;
}

/** The map on which a rectangle is drawn. It opens on the user's work. */
export function AreaDrawing({ hiddenLayerIds, corners, onChange }: Props) {
  const layers = useMapLayers();
  const tasks = useList('task');
  const { position, locate } = useOwnPosition();
  const [view, setView] = useMapView({ tasks, position, wanted: corners.length > 0 ? null : undefined });
  const [visible, setVisible] = useState<Bbox | null>(null);

  const layerSources = useLayerSources(layers, hiddenLayerIds);
  const pins = useMemo(() => taskSource(tasks.filter(isActive)), [tasks]);
  const sources = useMemo(() => {
    const bbox = bboxOf(corners);
    return [
      ...layerSources,
      pins,
      markSource('area', bbox && outlinesOf([bbox]), colors.info, 6),
      markSource('corners', pointsAt(bbox ? cornersOf(bbox) : corners), colors.info, 7),
    ];
  }, [layerSources, pins, corners]);

  function takeView() {
    const taken = cornersOfView(visible!);
    onChange(taken);
    // Steps back, so that the rectangle's edges show.
    setView({ bounds: bboxOf(taken)! });
  }

  return (
    <>
      <MapCanvas
        sources={sources}
        view={view}
        onPress={(_hits, place) => onChange(withTap(corners, place))}
        onBounds={setVisible}
      />
      <View style={styles.tools}>
        {corners.length > 0 ? (
          <Button
            compact
            label="Clear"
            icon="close"
            variant="secondary"
            style={shadows.floating}
            onPress={() => onChange([])}
          />
        ) : (
          <Button
            compact
            label="Use this view"
            icon="crop-free"
            variant="secondary"
            style={shadows.floating}
            disabled={!visible}
            onPress={takeView}
          />
        )}
        <LocateButton locate={locate} onFound={(place) => setView(viewOf(place))} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tools: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    maxWidth: sizes.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
});
