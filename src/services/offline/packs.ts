import { OfflineManager, type OfflinePack } from '@maplibre/maplibre-react-native';
import { Paths } from 'expo-file-system';
import { styleUrl } from '../map/baseMap';
import { pause } from '../media/within';
import { RESERVED_BYTES, storageFull, tilesUnreachable, type PackJob } from './packJob';
import { SAVED_ZOOM } from './tiles';

const POLL_MS = 500;
/** MapLibre retries a failed tile for ever. Counted in polls, so that time spent suspended is no stall. */
const STALLED_POLLS = 60;

// Found by metadata, so that a kill just after creating a pack leaves no pack without an area.
const packOf = async (areaId: string): Promise<OfflinePack | undefined> =>
  (await OfflineManager.getPacks()).find(({ metadata }) => metadata.areaId === areaId);

function checkSpace(): void {
  // On a full disk MapLibre only logs that it could not store a tile.
  if (Paths.availableDiskSpace < RESERVED_BYTES) throw storageFull();
}

async function startPack({ areaId, bbox }: PackJob): Promise<OfflinePack> {
  const begun = await packOf(areaId);
  if (begun) return begun.resume().then(() => begun);
  const region = { mapStyle: styleUrl(), bounds: bbox, minZoom: 0, maxZoom: SAVED_ZOOM };
  // Progress events are throttled and may skip the last step, so the status is polled.
  const ignore = () => undefined;
  const pack = await OfflineManager.createPack({ ...region, metadata: { areaId } }, ignore, ignore);
  OfflineManager.removeListener(pack.id);
  return pack;
}

/** Resolves when every tile is stored, or the job is aborted. */
export async function fillPack(job: PackJob): Promise<void> {
  checkSpace();
  const pack = await startPack(job);
  try {
    for (let stored = 0, idle = 0; !job.signal.aborted; await pause(POLL_MS)) {
      const { state, percentage, completedResourceCount, completedResourceSize } = await pack.status();
      // Android calls "0 of 0" complete.
      if (state === 'complete' && completedResourceCount > 0) return;
      job.onProgress((percentage || 0) / 100, completedResourceSize);
      checkSpace();
      idle = completedResourceCount > stored ? 0 : idle + 1;
      stored = completedResourceCount;
      if (idle >= STALLED_POLLS) throw tilesUnreachable();
    }
  } finally {
    await pack.pause();
  }
}

export async function packBytes(areaId: string): Promise<number> {
  const status = await (await packOf(areaId))?.status();
  return status?.completedResourceSize ?? 0;
}

export async function removePack(areaId: string): Promise<void> {
  const pack = await packOf(areaId);
  if (!pack) return;
  await OfflineManager.deletePack(pack.id);
  // A deleted pack's tiles stay on as ordinary cache.
  await OfflineManager.clearAmbientCache();
}

export async function removeAllPacks(): Promise<void> {
  // A reset alone leaves the library's own list of packs as it was.
  for (const { id } of await OfflineManager.getPacks()) await OfflineManager.deletePack(id);
  await OfflineManager.resetDatabase();
}
