import axios from 'axios';
import { z } from 'zod';
import { serverUrl } from '../device/serverUrl';
import { deviceStorage } from '../device/storage';

const MAPBOX_KEY = 'map:fromMapbox';
const TIMEOUT_MS = 15_000;

const styleSchema = z.object({
  version: z.literal(8),
  sources: z.record(z.string(), z.object({ attribution: z.string().optional() })),
});

export const styleUrl = (): string => `${serverUrl()}/map/style.json`;

/** What the server's style is now, or null if it cannot be had. It carries no token: it may be redirected. */
export async function probeStyle(): Promise<{ fromMapbox: boolean } | null> {
  const reply = await axios.get<unknown>(styleUrl(), { timeout: TIMEOUT_MS }).catch(() => null);
  const style = styleSchema.safeParse(reply?.data).data;
  if (!style) return null;
  return { fromMapbox: Object.values(style.sources).some((each) => each.attribution?.includes('© Mapbox')) };
}

/** Saved tiles need their credits too, when the style cannot be asked. */
export async function wasFromMapbox(): Promise<boolean> {
  const [stored] = await deviceStorage.getMany([MAPBOX_KEY]);
  return Boolean(stored);
}

export const rememberFromMapbox = (fromMapbox: boolean): Promise<void> =>
  fromMapbox ? deviceStorage.set(MAPBOX_KEY, 'true') : deviceStorage.remove([MAPBOX_KEY]);
