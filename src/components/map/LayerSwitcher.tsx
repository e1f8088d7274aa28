import type { Layer } from '../../../domain';
import { Sheet, SwitchRow } from '../ui';

interface Props {
  visible: boolean;
  layers: readonly Layer[];
  /** Ids of the map sources that are switched off. */
  hidden: readonly string[];
  onChange: (id: string, shown: boolean) => void;
  onClose: () => void;
}

const PINS = [
  { id: 'tasks', name: 'Task pins' },
  { id: 'media', name: 'Photo and video pins' },
];

export function LayerSwitcher({ visible, layers, hidden, onChange, onClose }: Props) {
  return (
    <Sheet visible={visible} title="Layers" onClose={onClose}>
      {[...PINS, ...layers].map(({ id, name }) => (
        <SwitchRow
          key={id}
          label={name}
          value={!hidden.includes(id)}
          onChange={(shown) => onChange(id, shown)}
        />
      ))}
    </Sheet>
  );
}
