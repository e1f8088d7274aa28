import { Router } from 'express';
import { LAND_STYLE, MAPBOX_CREDITS } from '../../../domain/mapStyle';
import type { Backend } from '../services/backend';

const MAPBOX_TILES = 'https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/512/{z}/{x}/{y}@2x';
const ATTRIBUTION = MAPBOX_CREDITS.map(({ text, url }) => `<a href="${url}">${text}</a>`).join(' ');

function mapboxStyle(token: string) {
  const tiles = [`${MAPBOX_TILES}?access_token=${encodeURIComponent(token)}`];
  return {
    version: 8,
    sources: { base: { type: 'raster', tileSize: 512, tiles, attribution: ATTRIBUTION } },
    layers: [...LAND_STYLE.layers, { id: 'base', type: 'raster', source: 'base' }],
  };
}

/** The style needs no sign-in: a map library would send the session token on to the tile host. */
export function mapRoutes({ settings: { mapboxToken, mapStyleUrl }, log }: Backend): Router {
  const publicToken = mapboxToken?.startsWith('pk.') ? mapboxToken : undefined;
  if (mapboxToken && !publicToken) log.error('MAPBOX_TOKEN is ignored: it must be a public token (pk.).');

  return Router().get('/map/style.json', (_request, response) => {
    // Phones keep the style, to draw the tiles they have cached when there is no signal.
    response.setHeader('Cache-Control', 'public, max-age=3600');
    if (mapStyleUrl) response.redirect(mapStyleUrl);
    else response.json(publicToken ? mapboxStyle(publicToken) : LAND_STYLE);
  });
}
