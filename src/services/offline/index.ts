import type { OfflineArea } from '../../../domain';
import { newId } from '../ids';
import type { SyncEngine } from '../sync';
import { serial } from '../sync/flow';
import {
  areasStore,
  forgetAllAreas,
  forgetArea,
  listAreas,
  readAreas,
  saveArea,
  showAreas,
  type Area,
} from './areas';
import { download } from './download';
import { packBytes, removeAllPacks, removePack } from './packs';

interface Job {
  stopper: AbortController;
  /** Absent while it waits its turn. */
  running?: Promise<void>;
}

const inTurn = serial();
/** One download at a time, so that each knows how much room the others leave. */
const downloadInTurn = serial();
const downloads = new Map<string, Job>();

const findArea = (id: string) => listAreas().find((area) => area.id === id);

function setProgress(id: string, fraction: number | undefined): void {
  const { [id]: _before, ...others } = areasStore.getState().progress;
  areasStore.setState({ progress: fraction === undefined ? others : { ...others, [id]: fraction } });
}

async function checked(area: Area): Promise<Area> {
  if (area.expiresAt !== null && area.expiresAt <= Date.now()) {
    await removePack(area.id);
    const expired: Area = {
      ...area,
      state: 'expired',
      sizeBytes: 0,
      layerBytes: 0,
      expiresAt: null,
      problem: null,
    };
    await saveArea(expired);
    return expired;
  }
  // The app may have been killed in the middle of the download.
  if (area.state === 'incomplete')
    return { ...area, sizeBytes: area.layerBytes + (await packBytes(area.id)) };
  return area;
}

/** Reads the stored areas, and erases the tiles that may no longer be kept. */
export const loadAreas = (): Promise<void> =>
  inTurn(async () => {
    const busy = new Set(downloads.keys());
    const idle = await Promise.all((await readAreas()).filter(({ id }) => !busy.has(id)).map(checked));
    const live = listAreas().filter(({ id }) => busy.has(id) || downloads.has(id));
    showAreas([...live, ...idle.filter(({ id }) => !downloads.has(id))]);
  });

/** Downloads what the area still lacks. The outcome shows in `areasStore`. */
export function resumeArea(id: string, engine: SyncEngine): void {
  if (downloads.has(id)) return;
  const job: Job = { stopper: new AbortController() };
  downloads.set(id, job);
  setProgress(id, 0);
  void downloadInTurn(async () => {
    const area = findArea(id);
    if (!area || job.stopper.signal.aborted) return;
    const onProgress = (fraction: number) => setProgress(id, fraction);
    await (job.running = download(area, { engine, stopper: job.stopper, onProgress }).then(() =>
      release(id),
    ));
  });
}

function release(id: string): void {
  downloads.delete(id);
  setProgress(id, undefined);
}

/** Resolves once the area's download writes nothing more. */
export async function pauseArea(id: string): Promise<void> {
  const job = downloads.get(id);
  job?.stopper.abort();
  if (job?.running) await job.running;
  else release(id);
}

export const pauseAllAreas = (): Promise<unknown> => Promise.all([...downloads.keys()].map(pauseArea));

/** Resolves once the area is stored and its download has been queued. */
export const addArea = (choice: Pick<OfflineArea, 'bbox' | 'layerIds'>, engine: SyncEngine): Promise<void> =>
  inTurn(async () => {
    const id = newId();
    const number = Math.max(0, ...listAreas().map((area) => area.number)) + 1;
    const empty = { sizeBytes: 0, layerBytes: 0, savedAt: null, expiresAt: null, problem: null };
    await saveArea({ ...choice, ...empty, id, number, state: 'incomplete' });
    resumeArea(id, engine);
  });

export const deleteArea = (id: string): Promise<void> =>
  inTurn(async () => {
    await pauseArea(id);
    await removePack(id);
    await forgetArea(id);
  });

export const wipeOfflineAreas = (): Promise<void> =>
  inTurn(async () => {
    await pauseAllAreas();
    await forgetAllAreas();
    await removeAllPacks();
  });
