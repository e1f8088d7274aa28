import { useMemo, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import type { LatLng } from '../../../domain';
import { useLayerSources } from '../../hooks/useLayerObjects';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import { useEngine, useList } from '../../hooks/workspace';
import { markSource, pointAt, viewOf, viewOfObjects, viewOfWork } from '../../services/map/scene';
import { colors, space } from '../../theme';
import { Button, SelectBox, Sheet, Text, type FieldProps } from '../ui';
import { LocateButton } from './LocateButton';
import { MapCanvas } from './MapCanvas';

interface Props extends FieldProps {
  value: LatLng | null;
  onChange: (value: LatLng | null) => void;
}

const placeText = ({ lat, lng }: LatLng) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export function LocationField({ value, onChange, ...field }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectBox
        {...field}
        text={value && placeText(value)}
        placeholder="Pick on the map"
        onPress={() => setOpen(true)}
        onClear={field.required ? undefined : () => onChange(null)}
      />
      <Sheet visible={open} title={field.label} scroll={false} onClose={() => setOpen(false)}>
        <PlacePicker
          start={value}
          onPick={(place) => {
            onChange(place);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

function PlacePicker({ start, onPick }: { start: LatLng | null; onPick: (place: LatLng) => void }) {
  const { records } = useEngine();
  const layers = useList('layer');
  const tasks = useList('task');
  const { locate } = useOwnPosition();
  const [place, setPlace] = useState(start);
  const [view, setView] = useState(() =>
    start ? viewOf(start) : (viewOfWork(tasks, []) ?? viewOfObjects(records.all('object'), layers)),
  );
  const layerSources = useLayerSources(layers);
  const sources = useMemo(
    () => [...layerSources, markSource('place', place && pointAt(place), colors.error, 11)],
    [layerSources, place],
  );
  const { height } = useWindowDimensions();

  return (
    <>
      <View style={[styles.map, { flexBasis: height / 2 }]}>
        <MapCanvas sources={sources} view={view} onPress={(_hit, tapped) => setPlace(tapped)} />
        <View style={styles.locate}>
          <LocateButton
            locate={locate}
            onFound={(found) => {
              setPlace(found);
              setView(viewOf(found));
            }}
          />
        </View>
      </View>
      <View style={styles.foot}>
        <Text tone="muted" center>
          {place ? placeText(place) : 'Tap the map to place the pin.'}
        </Text>
        <Button label="Use this location" disabled={!place} onPress={() => place && onPick(place)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, flexShrink: 1 },
  locate: { position: 'absolute', top: space.md, right: space.md },
  foot: { gap: space.sm, padding: space.md },
});
