import { useEffect, useMemo, useState } from 'react';
import type { Media } from '../../domain';
import { sourceOf, type MediaSource } from '../services/media/source';
import { useApi, useChildren } from './workspace';

/** A task's photos and video, oldest first. */
export function useTaskMedia(taskId: string): Media[] {
  const media = useChildren('media', taskId);
  return useMemo(() => [...media].sort((a, b) => a.takenAt.localeCompare(b.takenAt)), [media]);
}

/** Undefined while it is looked up; null when it cannot be had. */
export function useMediaSource(
  { id, type, localUri }: Media,
  thumbnail = false,
): MediaSource | null | undefined {
  const api = useApi();
  const [source, setSource] = useState<MediaSource | null>();
  useEffect(() => {
    let current = true;
    void sourceOf(api, { id, type, localUri }, thumbnail)
      .catch(() => null)
      .then((found) => current && setSource(found));
    return () => {
      current = false;
    };
  }, [api, id, type, localUri, thumbnail]);
  return source;
}
