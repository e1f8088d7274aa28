import { reloadAppAsync } from 'expo';
import * as Picker from 'expo-image-picker';
import { Platform } from 'react-native';
import { LIMITS, type Media } from '../../../domain';
import { CameraDenied, type Shot } from '../media/types';
import { pause } from '../media/within';
import { cameraFileSince, modifiedAt } from './mediaFiles';
import { videoSeconds } from './video';

/** Some file systems round a file's time down to 2 s. */
const FILE_TIME_SLACK_MS = 2_000;
const VIDEO_TYPES = /^video\/(mp4|quicktime|webm|3gpp|x-m4v)\b/;
/** A reload ends this code within that time, so no file is moved while it does. */
const RELOAD_MS = 2_000;

let awaitingCamera = false;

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
  awaitingCamera = true;
  const { assets } = await Picker.launchCameraAsync({
    mediaTypes: [type === 'photo' ? 'images' : 'videos'],
    videoMaxDuration: LIMITS.videoSeconds,
    videoQuality: Picker.UIImagePickerControllerQualityType.Medium,
  })
    .catch(explain)
    .finally(() => (awaitingCamera = false));
  const asset = assets?.[0];
  if (!asset) return null;
  const shot = await shotOf(type, asset, Date.now());
  const madeAt = asset.file?.lastModified ?? openedAt;
  return madeAt < openedAt - FILE_TIME_SLACK_MS ? { ...shot, takenAt: madeAt, earlier: true } : shot;
}

/**
 * When Android ends the screen but not the process, the picker waits for its lost call for ever and
 * cancels every later one. Only a reload frees it, and the next start finds the capture.
 */
async function freePicker(): Promise<void> {
  if (!awaitingCamera) return;
  awaitingCamera = false;
  await reloadAppAsync('The camera did not return.').catch(() => undefined);
  await pause(RELOAD_MS);
}

/** What the camera took while Android had ended the app. */
export async function orphanedShot(type: Media['type'], openedAt: number): Promise<Shot | null> {
  if (Platform.OS !== 'android') return null;
  await freePicker();
  const result = await Picker.getPendingResultAsync().catch(() => null);
  const pending = result && 'assets' in result ? result.assets?.[0] : undefined;
  // The picker remembers its request only when Android warns it, and a kill for memory gives no warning.
  const uri = pending?.uri ?? cameraFileSince(openedAt, type);
  return uri ? shotOf(type, { width: 0, height: 0, ...pending, uri }, modifiedAt(uri) ?? Date.now()) : null;
}
