/** The map style with no tiles: plain land for layers and pins to lie on. */
export const LAND_STYLE = {
  version: 8 as const,
  sources: {},
  layers: [{ id: 'land', type: 'background' as const, paint: { 'background-color': '#F8F4F0' } }],
};
