import { z } from 'zod';
import { createApi } from '../api';
import { styleUrl } from '../map/baseMap';
import type { TileSource } from './tiles';

/** What the server's map style is made of. With no `sources`, the server has no base map. */
export interface BaseMap {
  sources: TileSource[];
  /** The files besides tiles and sprites that the style cannot be drawn without. */
  documents: string[];
  sprites: string[];
  /** How long its provider lets a device keep tiles. */
  keptMs: number | null;
}

const MAPBOX_HOST = /^https:\/\/[\w.-]+\.mapbox\.com\//;
const MAPBOX_KEPT_MS = 30 * 24 * 60 * 60_000;

const tileJsonSchema = z
  .object({
    tiles: z.array(z.string()),
    tileSize: z.number(),
    minzoom: z.number(),
    maxzoom: z.number(),
    scheme: z.string(),
    bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  })
  .partial();
const sourceSchema = tileJsonSchema.extend({
  type: z.string(),
  url: z.string().optional(),
  data: z.unknown().optional(),
});
const styleSchema = z.object({
  sources: z.record(z.string(), sourceSchema),
  sprite: z.union([z.string(), z.array(z.object({ url: z.string() }))]).optional(),
});

/** With no token: the address may be a map provider's. */
const read = <Schema extends z.ZodType>(schema: Schema, url: string) =>
  createApi({ baseUrl: url }).call(schema, { url: '' });

async function tileSourcesOf(source: z.infer<typeof sourceSchema>): Promise<TileSource[]> {
  if (!['raster', 'raster-dem', 'vector'].includes(source.type)) return [];
  const described = source.url ? await read(tileJsonSchema, source.url) : {};
  const {
    tiles = [],
    tileSize = 512,
    minzoom = 0,
    maxzoom = 22,
    scheme,
    bounds,
  } = { ...described, ...source };
  if (tiles.length === 0) return [];
  const vector = source.type === 'vector';
  return [
    { templates: tiles, vector, tileSize, minZoom: minzoom, maxZoom: maxzoom, tms: scheme === 'tms', bounds },
  ];
}

export async function fetchBaseMap(): Promise<BaseMap> {
  const { sprite = [], ...style } = await read(styleSchema, styleUrl());
  const listed = Object.values(style.sources);
  const sources = (await Promise.all(listed.map(tileSourcesOf))).flat();
  const fromMapbox = sources.some(({ templates }) => templates.some((url) => MAPBOX_HOST.test(url)));
  return {
    sources,
    documents: [
      styleUrl(),
      ...listed.flatMap(({ url, data }) => url ?? (typeof data === 'string' ? data : [])),
    ],
    sprites: typeof sprite === 'string' ? [sprite] : sprite.map(({ url }) => url),
    keptMs: fromMapbox ? MAPBOX_KEPT_MS : null,
  };
}
