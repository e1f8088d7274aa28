import { useCallback, useEffect, useMemo, useState } from 'react';
import type { LatLng, Media, Task } from '../../domain';
import { siteOf } from '../services/media/geotag';
import { sourceOf, type MediaSource } from '../services/media/source';
import { useApi, useChildren, useRecord, useSyncStatus } from './workspace';

/** A task's photos and video, oldest first. */
export function useTaskMedia(taskId: string): Media[] {
  const media = useChildren('media', taskId);
  return useMemo(() => [...media].sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt)), [media]);
}

export const useSite = (task: Task | undefined): LatLng | null =>
  siteOf(task, useRecord('object', task?.serviceObjectId));

interface Loadable {
  /** Undefined while it is looked up, and after a failure. */
  source?: MediaSource;
  failure?: 'offline' | 'broken';
  /** For the image or player to say that `source` did not load. */
  fail: () => void;
  retry: () => void;
}

/** Where to load an item from. What failed is tried again when the connection returns. */
export function useMediaSource({ id, type, localUri }: Media, thumbnail = false): Loadable {
  const api = useApi();
  const offline = useSyncStatus((status) => status.offline);
  const [source, setSource] = useState<MediaSource>();
  const [failed, setFailed] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const fail = useCallback(() => setFailed(true), []);

  function retry() {
    setSource(undefined);
    setFailed(false);
    setAttempt(attempt + 1);
  }

  const [wasOffline, setWasOffline] = useState(offline);
  if (wasOffline !== offline) {
    setWasOffline(offline);
    if (failed && !offline) retry();
  }

  useEffect(() => {
    let current = true;
    sourceOf(api, { id, type, localUri }, thumbnail).then(
      (found) => current && setSource(found),
      () => current && fail(),
    );
    return () => {
      current = false;
    };
  }, [api, id, type, localUri, thumbnail, attempt, fail]);

  return failed ? { failure: offline ? 'offline' : 'broken', fail, retry } : { source, fail, retry };
}
