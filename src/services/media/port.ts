import type { Api } from '../api';
import type { MediaPort } from '../sync';

export function createMediaPort(_api: Api): MediaPort {
  const unbuilt = () => Promise.reject(new Error('Uploads are not built yet.'));
  return { upload: unbuilt, release: unbuilt };
}
