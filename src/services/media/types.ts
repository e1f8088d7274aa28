import type { Media } from '../../../domain';

export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  mocked: boolean | null;
  at: number;
}

/** What the camera returned, still in the cache. */
export interface Shot {
  type: Media['type'];
  uri: string;
  contentType: string;
  seconds: number | null;
  takenAt: number;
}

export class CameraDenied extends Error {
  constructor() {
    super('Open this app’s settings and allow Camera, and Microphone for video. Then try again.');
  }
}
