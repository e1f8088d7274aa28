import { useState } from 'react';
import { isActive, type LatLng, type Media, type Task } from '../../domain';
import { viewOf, viewOfObjects, viewOfWork, type Viewpoint } from '../services/map/scene';
import { useMapLayers } from './useLayerObjects';
import { useArriving, useEngine } from './workspace';

interface Scene {
  tasks: readonly Task[];
  media?: readonly Media[];
  position: LatLng | null;
  /** What to open on in place of the work; null holds the map where it is. */
  wanted?: Viewpoint | null;
}

/** A map opens on the work as soon as there is some, and then stays where the user puts it. */
export function useMapView({ tasks, media = [], position, wanted }: Scene) {
  const { records } = useEngine();
  const layers = useMapLayers();
  const arriving = useArriving();
  const [view, setView] = useState<Viewpoint | null>(null);

  const ofWork = () =>
    viewOfWork(tasks.filter(isActive), media) ??
    viewOfWork(tasks, media) ??
    viewOfObjects(records.all('object'), layers) ??
    // The GPS often answers before the first sync does.
    (position && !arriving ? viewOf(position) : null);

  if (!view) {
    const opening = wanted === undefined ? ofWork() : wanted;
    if (opening) setView(opening);
  }
  return [view, setView] as const;
}
