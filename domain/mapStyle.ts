/** The map style with no tiles: plain land for layers and pins to lie on. */
export const LAND_STYLE = {
  version: 8 as const,
  sources: {},
  layers: [{ id: 'land', type: 'background' as const, paint: { 'background-color': '#F8F4F0' } }],
};

export const MAPBOX_HOME = 'https://www.mapbox.com/';

/** What Mapbox requires on any map that shows its tiles, beside its logo. */
export const MAPBOX_CREDITS = [
  { text: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
  { text: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { text: 'Improve this map', url: 'https://apps.mapbox.com/feedback/' },
];
