import * as Picker from 'expo-image-picker';
import { Platform } from 'react-native';
import { LIMITS, type Media } from '../../../domain';
import { CameraDenied, type Shot } from '../media/types';
import { modifiedAt } from './mediaFiles';
import { videoSeconds } from './video';

/** Some file systems round a file's time down to 2 s. */
const FILE_TIME_SLACK_MS = 2_000;
const VIDEO_TYPES = /^video\/(mp4|quicktime|webm|3gpp|x-m4v)\b/;

async function shotOf(type: Media['type'], asset: Picker.ImagePickerAsset, takenAt: number): Promise<Shot> {
  const shot = { type, uri: asset.uri, takenAt, earlier: false };
  if (type === 'photo') return { ...shot, contentType: 'image/jpeg', seconds: null };
  const contentType = asset.mimeType ?? (/\.mov$/i.test(asset.uri) ? 'video/quicktime' : 'video/mp4');
  if (asset.file && !VIDEO_TYPES.test(contentType))
    throw new Error('A video must be an MP4, MOV or WebM file.');
  return { ...shot, contentType, seconds: await videoSeconds(asset) };
}

function explain(error: Error & { code?: string }): never {
  // Android 9 and older also ask for storage as the camera opens.
  if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') throw new CameraDenied();
  throw /^Unsupported file type/.test(error.message)
    ? new Error('That file is not a photo or video.')
    : error;
}

export async function requireCamera(): Promise<void> {
  if (!(await Picker.requestCameraPermissionsAsync()).granted) throw new CameraDenied();
}

/** Resolves with null when the person backs out. In a browser the camera may be a file chooser. */
export async function openCamera(type: Media['type']): Promise<Shot | null> {
  const openedAt = Date.now();
  const { assets } = await Picker.launchCameraAsync({
    mediaTypes: [type === 'photo' ? 'images' : 'videos'],
    videoMaxDuration: LIMITS.videoSeconds,
    videoQuality: Picker.UIImagePickerControllerQualityType.Medium,
  }).catch(explain);
  const asset = assets?.[0];
  if (!asset) return null;
  const shot = await shotOf(type, asset, Date.now());
  const madeAt = asset.file?.lastModified ?? openedAt;
  return madeAt < openedAt - FILE_TIME_SLACK_MS ? { ...shot, takenAt: madeAt, earlier: true } : shot;
}

/** What the camera took while Android had ended the app. It is given once. */
export async function orphanedShot(type: Media['type']): Promise<Shot | null> {
  if (Platform.OS !== 'android') return null;
  const result = await Picker.getPendingResultAsync();
  const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
  return asset ? shotOf(type, asset, modifiedAt(asset.uri) ?? Date.now()) : null;
}
