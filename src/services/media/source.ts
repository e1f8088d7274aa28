import { z } from 'zod';
import type { Media } from '../../../domain';
import type { Api } from '../api';
import { fileUri } from '../device/mediaFiles';
import { stillOf } from './keep';

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

/** A download is cached, to show again offline. This device's own file needs no second copy. */
export const cachePolicyOf = ({ headers }: MediaSource) => (headers ? 'memory-disk' : 'memory');

const grantSchema = z.object({ url: z.string() });

/** Where to load an item from: this device's copy if there is one, so that it works offline. */
export async function sourceOf(
  api: Api,
  { id, type, localUri }: Pick<Media, 'id' | 'type' | 'localUri'>,
  thumbnail: boolean,
): Promise<MediaSource> {
  const local = localUri && (await fileUri(thumbnail && type === 'video' ? stillOf(localUri) : localUri));
  if (local) return { uri: local };
  if (type === 'video' && !thumbnail) {
    const { url } = await api.call(grantSchema, { method: 'POST', url: `/media/${id}/grant` });
    return { uri: api.baseUrl + url };
  }
  return {
    uri: `${api.baseUrl}/media/${id}${thumbnail ? '/thumbnail' : ''}`,
    headers: { Authorization: `Bearer ${api.token}` },
  };
}
