import { LIMITS } from '../../../domain';
import { formatBytes } from '../../utils/format';
import { messageOf } from '../api';
import type { SyncEngine } from '../sync';
import { forgetArea, isStored, otherAreas, saveArea, showArea, type Area } from './areas';
import { fetchBaseMap } from './baseMap';
import { storageFull } from './packJob';
import { fillPack, packBytes, removePack } from './packs';
import { estimateTileBytes, objectBytes, roomLeft, whyTooLarge } from './size';

/** Tiles keep arriving for a moment after a download is told to stop. */
const IN_FLIGHT_BYTES = 5 * 1024 * 1024;
const LIMIT_REACHED = `Offline areas have reached their limit of ${formatBytes(LIMITS.offlineBytes)}. Delete another area, then resume.`;

export interface DownloadControl {
  engine: SyncEngine;
  stopper: AbortController;
  onProgress: (fraction: number) => void;
}

/** Brings the layers up to date. Resolves with the size of their objects in the area. */
async function updateLayers(engine: SyncEngine, { layerIds, bbox }: Area): Promise<number> {
  if (layerIds.length === 0) return 0;
  if (!(await engine.sync()))
    throw new Error(engine.status.pullProblem ?? 'The layers could not be updated.');
  if (engine.status.storageFull) throw storageFull();
  return layerIds.reduce((sum, id) => sum + objectBytes(engine.records.childrenOf('object', id), bbox), 0);
}

const unlessAborted = <Value>(work: Promise<Value>, signal: AbortSignal) =>
  new Promise<Value>((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Stopped.')));
    work.then(resolve, reject);
  });

/** Never rejects: an area that could not be finished stays incomplete, with the reason. */
export async function download(start: Area, { engine, stopper, onProgress }: DownloadControl): Promise<void> {
  const { signal } = stopper;
  const { id, bbox } = start;
  let area: Area = { ...start, state: 'incomplete', problem: null };
  const change = (changes: Partial<Area>) => showArea((area = { ...area, ...changes }));

  try {
    change({});
    const [baseMap, layerBytes] = await unlessAborted(
      Promise.all([fetchBaseMap(), updateLayers(engine, area)]),
      signal,
    );
    const tooLarge = whyTooLarge(layerBytes + estimateTileBytes(baseMap, bbox), otherAreas(id));
    if (tooLarge) throw new Error(tooLarge);
    // The oldest tile sets the expiry, so a resumed download does not move it.
    change({ layerBytes, expiresAt: area.expiresAt ?? (baseMap.keptMs && Date.now() + baseMap.keptMs) });
    if (!(await isStored(id))) return await forgetArea(id);
    await saveArea(area).catch(() => Promise.reject(storageFull()));

    let shownPercent = -1;
    const onTiles = (fraction: number, tileBytes: number) => {
      const sizeBytes = layerBytes + tileBytes;
      if (sizeBytes + IN_FLIGHT_BYTES > roomLeft(otherAreas(id))) {
        change({ problem: LIMIT_REACHED });
        stopper.abort();
      }
      if (Math.floor(fraction * 100) === shownPercent) return;
      shownPercent = Math.floor(fraction * 100);
      change({ sizeBytes });
      onProgress(fraction);
    };
    if (baseMap.sources.length > 0)
      await fillPack({ areaId: id, bbox, baseMap, signal, onProgress: onTiles });
    if (!signal.aborted) area = { ...area, state: 'ready', savedAt: Date.now() };
  } catch (error) {
    if (!signal.aborted) area = { ...area, problem: messageOf(error) };
  }

  try {
    // Another browser tab may have deleted the area meanwhile, or erased everything.
    if (!(await isStored(id))) return await removePack(id).then(() => forgetArea(id));
    area = { ...area, sizeBytes: area.layerBytes + (await packBytes(id)) };
    if (area.state === 'ready' && area.sizeBytes > roomLeft(otherAreas(id)))
      area = { ...area, state: 'incomplete', problem: LIMIT_REACHED };
    await saveArea(area);
  } catch {
    change({ state: 'incomplete', problem: storageFull().message });
  }
}
