import { expect } from '@playwright/test';

const topMap = (page) => page.getByTestId('map').filter({ visible: true }).last();

/** The features that the top map has rendered in its view: `{ source, id, kind, color, coordinates }`. */
export const drawn = (page) =>
  topMap(page).evaluate(({ map }) =>
    (map?.queryRenderedFeatures() ?? [])
      .filter(({ layer }) => !/-(eye|halo)$/.test(layer.id))
      .map(({ source, properties, geometry }) => ({
        source,
        ...properties,
        coordinates: geometry.coordinates,
      })),
  );

export const drawnIds = async (page) => (await drawn(page)).map(({ id }) => id);

export const mapView = (page) =>
  topMap(page).evaluate(({ map }) => ({ ...map.getCenter(), zoom: map.getZoom() }));

/** Where a place is in the window, once the map has drawn all it has. */
export async function pixelOf(page, place) {
  await expect
    .poll(() => topMap(page).evaluate(({ map }) => Boolean(map?.getSource('ceiling') && map.loaded())))
    .toBe(true);
  return topMap(page).evaluate((element, at) => {
    const { x, y } = element.map.project(at);
    const { left, top } = element.getBoundingClientRect();
    return { x: left + x, y: top + y };
  }, place);
}

export const expectCentred = (page, { lat, lng }) =>
  expect
    .poll(() => mapView(page))
    .toMatchObject({ lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) });

export async function tapMap(page, place) {
  const { x, y } = await pixelOf(page, place);
  await page.mouse.click(x, y);
}

export const mapCard = (page) => page.getByTestId('map-card').filter({ visible: true }).last();
