import { mapRig } from '@maplibre/maplibre-react-native';
import { act, screen, within } from '@testing-library/react-native';

export { mapRig };

beforeEach(() => void Object.assign(mapRig, { stops: [], styleLoads: true }));

const topMap = async () => (await screen.findAllByTestId('map')).at(-1);

export async function tapMap({ lat, lng }) {
  const { onPress } = (await topMap()).props;
  const lngLat = [lng, lat];
  await act(() => onPress({ nativeEvent: { lngLat, point: mapRig.pixelOf(lngLat) } }));
}

/** The user drags the map until it shows `bounds`. */
export async function moveMap(bounds) {
  const { onRegionDidChange } = (await topMap()).props;
  const center = [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2];
  await act(async () =>
    onRegionDidChange({ nativeEvent: { bounds, center, zoom: 14, userInteraction: true } }),
  );
}

/** The features that the top map was given, in the sources whose id starts with `sourceId`. */
export const drawn = (sourceId) =>
  within(screen.getAllByTestId('map').at(-1))
    .queryAllByTestId(new RegExp(`^map-source-${sourceId}`))
    .flatMap(({ props }) => props.data.features);

export const mapCard = async () => within(await screen.findByTestId('map-card'));
