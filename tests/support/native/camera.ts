import { files } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import * as Location from 'expo-location';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

function cached(folder, bytes) {
  const uri = `file:///cache/${folder}/${randomUUID()}`;
  files.set(uri, bytes);
  return uri;
}

/** What the camera returns for these bytes. `extra` may give `duration` in milliseconds. */
export const cameraResult = (bytes, extra = {}) => ({
  canceled: false,
  assets: [{ uri: cached('ImagePicker', bytes), ...extra }],
});

export const nextShot = (bytes, extra = {}) =>
  Picker.launchCameraAsync.mockImplementationOnce(async () => cameraResult(bytes, extra));

export const fixAt = ({ lat, lng }, { ageMs = 0, accuracy = 8, ...extra } = {}) => ({
  coords: { latitude: lat, longitude: lng, accuracy },
  timestamp: Date.now() - ageMs,
  ...extra,
});

/** `current` is a fix, or a promise of one; without it the GPS has no signal. */
export function setGps({ current = undefined, last = null, on = true, permission = { granted: true } } = {}) {
  Location.hasServicesEnabledAsync.mockResolvedValue(on);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.getLastKnownPositionAsync.mockResolvedValue(last);
  Location.getCurrentPositionAsync.mockImplementation(
    async () => current ?? Promise.reject(new Error('No signal.')),
  );
}

/** Works on real pixels, by the library's rules: it turns on load, one side keeps the shape, and it enlarges. */
function manipulate(source) {
  let size;
  const context = {
    release() {},
    resize: (wanted) => ((size = wanted), context),
    async renderAsync() {
      const loaded = sharp(source.bytes ?? files.get(source), { autoOrient: true });
      const { data, info } = await (size ? loaded.resize(size) : loaded)
        .jpeg()
        .toBuffer({ resolveWithObject: true });
      const saveAsync = async () => ({ uri: cached('ImageManipulator', data) });
      return { width: info.width, height: info.height, saveAsync, release() {} };
    },
  };
  return context;
}

/** Gives each test in the file an empty disk, a camera that is allowed and no location permission. */
export function realisticCamera() {
  beforeEach(() => {
    files.clear();
    ImageManipulator.manipulate = jest.fn(manipulate);
    Picker.launchCameraAsync.mockReset();
    Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    Picker.getPendingResultAsync.mockReset().mockResolvedValue(null);
    setGps({ permission: { granted: false } });
  });
}
