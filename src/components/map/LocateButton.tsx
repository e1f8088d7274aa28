import type { LatLng } from '../../../domain';
import { IconButton, toast } from '../ui';

interface Props {
  locate: () => Promise<LatLng | null>;
  onFound: (place: LatLng) => void;
}

export const NO_POSITION = {
  title: 'Your position was not found',
  detail: 'Turn on location and allow it for this app.',
};

export function LocateButton({ locate, onFound }: Props) {
  async function find() {
    const place = await locate();
    if (place) onFound(place);
    else toast({ kind: 'warning', ...NO_POSITION });
  }
  return <IconButton variant="floating" icon="crosshairs-gps" label="My position" onPress={find} />;
}
