import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { Platform } from 'react-native';
import { LIMITS, type Media } from '../../../domain';
import { CameraDenied, type Shot } from '../media/types';
import { modifiedAt } from './mediaFiles';

const JPEG_QUALITY = 0.8;

function shotOf(type: Media['type'], asset: Picker.ImagePickerAsset, takenAt: number): Shot {
  const { uri, duration, mimeType } = asset;
  // Browsers report seconds, and Infinity for a recording that does not state its length.
  const seconds =
    duration && Number.isFinite(duration) ? duration / (Platform.OS === 'web' ? 1 : 1000) : null;
  const videoType = mimeType ?? (/\.mov$/i.test(uri) ? 'video/quicktime' : 'video/mp4');
  return { type, uri, seconds, takenAt, contentType: type === 'photo' ? 'image/jpeg' : videoType };
}

export async function requireCamera(): Promise<void> {
  if (!(await Picker.requestCameraPermissionsAsync()).granted) throw new CameraDenied();
}

/** Resolves with null when the person backs out. */
export async function openCamera(type: Media['type']): Promise<Shot | null> {
  const result = await Picker.launchCameraAsync({
    mediaTypes: [type === 'photo' ? 'images' : 'videos'],
    videoMaxDuration: LIMITS.videoSeconds,
    videoQuality: Picker.UIImagePickerControllerQualityType.Medium,
  });
  const asset = result.assets?.[0];
  // A browser may hand over an old file, which keeps its own time.
  return asset ? shotOf(type, asset, Math.min(Date.now(), asset.file?.lastModified ?? Infinity)) : null;
}

/** What the camera took while Android had ended the app. It is given once. */
export async function orphanedShot(type: Media['type']): Promise<Shot | null> {
  if (Platform.OS !== 'android') return null;
  const result = await Picker.getPendingResultAsync();
  const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
  return asset ? shotOf(type, asset, modifiedAt(asset.uri) ?? Date.now()) : null;
}

/** An upright JPEG within the size limit, never enlarged. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const edge = LIMITS.photoEdgePx;
  if (Math.max(image.width, image.height) > edge) {
    image = await context
      .resize(image.width >= image.height ? { width: edge } : { height: edge })
      .renderAsync();
  }
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}
