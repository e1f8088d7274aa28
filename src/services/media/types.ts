import type { Media } from '../../../domain';

export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  mocked: boolean | null;
  at: number;
}

export type LocationAccess = 'precise' | 'approximate' | 'denied' | 'off';

export const canLocate = (access: LocationAccess): boolean =>
  access === 'precise' || access === 'approximate';

/** What the camera returned, still in the cache. */
export interface Shot {
  type: Media['type'];
  uri: string;
  /** Of the file that is kept: a photo always becomes a JPEG. */
  contentType: string;
  seconds: number | null;
  takenAt: number;
  /** Picked in a browser and made before the pick, so nothing says where. */
  earlier: boolean;
}

export class CameraDenied extends Error {
  constructor() {
    super('Open this app’s settings and allow Camera, and Microphone for video. Then try again.');
  }
}
