import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { offlineAreaSchema } from '../../../domain';
import { deviceStorage } from '../device/storage';
import { parseStored } from '../sync/storage';

const PREFIX = 'area:';

const areaSchema = offlineAreaSchema.extend({
  /** Areas are called by number: "Area 2". */
  number: z.int(),
  /** Stored as `incomplete` until the last tile is in, so any interruption leaves it so. */
  state: z.enum(['incomplete', 'ready', 'expired']),
  layerBytes: z.int(),
  savedAt: z.number().nullable(),
  expiresAt: z.number().nullable(),
  /** Why the last download stopped. */
  problem: z.string().nullable(),
});
export type Area = z.infer<typeof areaSchema>;

interface AreasState {
  /** Newest first. Null until they are read. */
  areas: readonly Area[] | null;
  /** From 0 to 1, by the id of each area that is downloading or waiting its turn. */
  progress: Readonly<Record<string, number>>;
}

export const areasStore = createStore<AreasState>(() => ({ areas: null, progress: {} }));

export const listAreas = (): readonly Area[] => areasStore.getState().areas ?? [];
export const nameOf = ({ number }: Area): string => `Area ${number}`;

export const showAreas = (areas: readonly Area[]): void =>
  areasStore.setState({ areas: [...areas].sort((a, b) => b.number - a.number) });
const storedKeys = async () => (await deviceStorage.keys()).filter((key) => key.startsWith(PREFIX));

export const otherAreas = (id: string): Area[] => listAreas().filter((area) => area.id !== id);

/** Changes what the screen shows, and not what is stored. */
export const showArea = (area: Area): void => showAreas([...otherAreas(area.id), area]);

export async function saveArea(area: Area): Promise<void> {
  await deviceStorage.set(PREFIX + area.id, JSON.stringify(area));
  showArea(area);
}

export const isStored = async (id: string): Promise<boolean> =>
  Boolean((await deviceStorage.getMany([PREFIX + id]))[0]);

export async function readAreas(): Promise<Area[]> {
  const texts = await deviceStorage.getMany(await storedKeys());
  return texts.flatMap((text) => areaSchema.safeParse(parseStored(text)).data ?? []);
}

export async function forgetArea(id: string): Promise<void> {
  await deviceStorage.remove([PREFIX + id]);
  showAreas(otherAreas(id));
}

export async function forgetAllAreas(): Promise<void> {
  areasStore.setState({ areas: null, progress: {} });
  await deviceStorage.remove(await storedKeys());
}
