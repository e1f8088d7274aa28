import { useMemo } from 'react';
import { objectName, type Layer, type LayerObject } from '../../../domain';
import { useLayerObjects } from '../../hooks/useLayerObjects';
import { useEngine } from '../../hooks/workspace';
import { valueText } from '../../services/valueText';
import { PickerSheet } from '../ui';

interface Props {
  title: string;
  layers: readonly Layer[];
  onPick: (object: LayerObject) => void;
  onClose: () => void;
}

/** Searches the attributes of the objects on this device. Mount it only while it is open. */
export function ObjectPicker({ title, layers, onPick, onClose }: Props) {
  const { records } = useEngine();
  const lists = useLayerObjects(layers);
  const options = useMemo(
    () =>
      layers.flatMap((layer, at) =>
        lists[at]!.filter(({ deleted }) => !deleted).map((object) => {
          const label = objectName(object, layer);
          const values = layer.schema.map((def) => valueText(def, object.attributes[def.key], records));
          const detail = [layer.name, ...values.filter((text) => text && text !== label)].join(' · ');
          return { value: object.id, label, detail };
        }),
      ),
    [layers, lists, records],
  );
  return (
    <PickerSheet
      visible
      title={title}
      options={options}
      emptyHint="An administrator adds layers and their objects in Settings."
      onClose={onClose}
      onChange={(id) => {
        const object = records.get('object', id);
        if (object) onPick(object);
      }}
    />
  );
}
