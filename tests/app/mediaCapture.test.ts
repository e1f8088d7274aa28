import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { Paths, files } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import * as Location from 'expo-location';
import { createVideoPlayer } from 'expo-video';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { createApi } from '../../src/services/api';
import { deviceStorage } from '../../src/services/device/storage';
import { captureMedia, recoverCaptures } from '../../src/services/media/capture';
import { createMediaPort } from '../../src/services/media/port';
import { wipeMedia } from '../../src/services/media/wipe';
import { SyncEngine } from '../../src/services/sync';
import { LOOPBACK } from '../support/client';
import { SITE } from '../support/crew';
import { UPRIGHT, lookAt, samplePhoto, sampleVideo, storedFiles, until } from '../support/mediaSamples';
import { manualClock } from '../support/memoryDevice';
import { cameraResult, fixAt, nextShot, realisticCamera, setGps } from '../support/native/camera';
import { sendFilesByUri } from '../support/native/uriForms';
import { testWorld } from '../support/testWorld';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn(async () => {}) }));

const world = testWorld();
const FURTHER = { lat: SITE.lat + 0.00027, lng: SITE.lng };
const NOWHERE = { lat: null, lng: null, accuracyM: null };
const never = () => new Promise(() => {});
const onAndroid = Platform.OS === 'android';
let engine, clock, task, photo;

sendFilesByUri();
realisticCamera();

/** Starts the phone's services again, on what is stored. */
async function restart() {
  await engine?.stop();
  const { user, token } = world.worker;
  const api = createApi({ baseUrl: world.server.url, token, defaults: LOOPBACK });
  clock = manualClock();
  engine = new SyncEngine({
    user,
    api,
    clock,
    storage: deviceStorage,
    media: createMediaPort(api, clock),
    newId: randomUUID,
  });
  await engine.open();
}

beforeAll(async () => void (photo = await samplePhoto()));
beforeEach(async () => {
  await AsyncStorage.clear();
  task = await world.addTask({ status: 'inProgress' });
  await restart();
  await engine.sync();
});
afterEach(async () => {
  await engine.stop();
  if (jest.isMockFunction(Date.now)) Date.now.mockRestore();
});

async function take(bytes = photo, type = 'photo', extra = {}) {
  nextShot(bytes, extra);
  const gap = await captureMedia(engine, task.id, type);
  await engine.push();
  return gap;
}
const atOffice = async () => (await world.dispatcher.pull()).media;
const download = async (url) => (await world.dispatcher.http.get(url, { responseType: 'arraybuffer' })).data;
const onPhone = () => engine.records.childrenOf('media', task.id);
const notes = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('media.'));
const uploads = () => world.server.requests.filter((request) => request === 'POST /media').length;

describe('position', () => {
  test('field case 9: after a walk the photo has the new position, though the last one is still valid', async () => {
    const slowFix = new Promise((resolve) => setTimeout(() => resolve(fixAt(FURTHER)), 200));
    setGps({ last: fixAt(SITE, { ageMs: 25_000 }), current: slowFix });
    await take();
    expect(await atOffice()).toMatchObject([FURTHER]);
  });

  test('field case 9: with GPS lost, a fix of 60 s is used and one of 61 s is not, whenever they upload', async () => {
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    world.server.fail('unreachable');
    for (const ageMs of [60_000, 61_000]) {
      setGps({ last: fixAt(SITE, { ageMs }) });
      expect(await take()).toBe(ageMs > 60_000 ? 'noFix' : undefined);
    }
    const takenAt = new Date(Date.now()).toISOString();
    now.mockRestore();
    setGps({ current: fixAt(FURTHER) });
    world.server.heal();
    await engine.syncNow();
    expect(await atOffice()).toMatchObject([{ ...SITE, takenAt }, NOWHERE]);
  });

  test('field case 10: with location off nothing waits for a fix, and the next photo has one', async () => {
    Location.getCurrentPositionAsync.mockClear();
    setGps({ on: false, current: never() });
    expect(await take()).toBe('off');
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
    setGps({ current: fixAt({ lat: 0, lng: 0 }, { mocked: true }) });
    await take();
    expect(await atOffice()).toMatchObject([NOWHERE, { lat: 0, lng: 0, accuracyM: 8, mocked: true }]);
  });

  test('the search starts before the camera opens, and again when it returns', async () => {
    setGps({ current: never() });
    Location.getCurrentPositionAsync.mockClear();
    Picker.launchCameraAsync.mockImplementationOnce(async () => {
      expect(Location.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
      setGps({ current: fixAt(SITE) });
      return cameraResult(photo);
    });
    await captureMedia(engine, task.id, 'photo');
    expect(onPhone()).toMatchObject([SITE]);
  });

  test('a GPS that hangs is given up, and its late answer changes nothing', async () => {
    let answer;
    setGps({ current: new Promise((resolve) => (answer = resolve)) });
    expect(await take()).toBe('noFix');
    answer(fixAt(SITE));
    await engine.syncNow();
    expect(await atOffice()).toMatchObject([NOWHERE]);
  });

  test('a position that the phone knows by the end of the wait is used, though the GPS has not answered', async () => {
    setGps({ current: never(), last: fixAt(FURTHER, { ageMs: 600_000 }) });
    setTimeout(() => Location.getLastKnownPositionAsync.mockResolvedValue(fixAt(SITE)), 2_500);
    await take();
    expect(await atOffice()).toMatchObject([SITE]);
  });

  test('a phone whose clock is off gets Android’s fresh fix, and never an old one on iOS', async () => {
    setGps({ current: fixAt(SITE, { ageMs: 300_000 }) });
    await take();
    expect(await atOffice()).toMatchObject([onAndroid ? SITE : NOWHERE]);
  });

  test('an untrusted fix is dropped, and an approximate grant is reported', async () => {
    setGps({ current: fixAt(SITE, { accuracy: -1 }) });
    await take();
    const permission = { granted: true, android: { accuracy: 'coarse' } };
    setGps({ current: fixAt(SITE, { accuracy: 2000 }), permission });
    expect(await take()).toBe('approximate');
    expect(await atOffice()).toMatchObject([NOWHERE, { ...SITE, accuracyM: 2000 }]);
  });
});

describe('files', () => {
  test('field case 11: photos arrive upright, at most 2048 px and never enlarged', async () => {
    await take(await samplePhoto({ width: 1200, height: 1800, orientation: 5 }));
    await take(await samplePhoto({ width: 2448, height: 3264, orientation: 6 }));
    await take(await samplePhoto({ width: 3264, height: 2448 }));
    const seen = await Promise.all(
      (await atOffice()).map(({ remoteUrl }) => download(remoteUrl).then(lookAt)),
    );
    const upright = (width, height) => ({ format: 'jpeg', width, height, orientation: 1, corners: UPRIGHT });
    expect(seen).toEqual([upright(1200, 1800), upright(1536, 2048), upright(2048, 1536)]);
    expect([...files.keys()].filter((uri) => uri.includes('/cache/'))).toEqual([]);
  });

  test('a video arrives whole with its first frame, and also when no frame can be had', async () => {
    const video = sampleVideo();
    const player = (generateThumbnailsAsync) => ({
      replaceAsync: async () => {},
      generateThumbnailsAsync,
      release() {},
    });
    createVideoPlayer.mockReturnValueOnce(player(async () => [{ bytes: photo, release() {} }]));
    await take(video, 'video', { duration: 60_400 });
    createVideoPlayer.mockReturnValueOnce(player(() => Promise.reject(new Error('No decoder.'))));
    await take(video, 'video', { duration: 3_000 });
    const media = await atOffice();
    expect(media).toHaveLength(2);
    for (const { remoteUrl } of media) expect((await download(remoteUrl)).equals(video)).toBe(true);
    expect((await lookAt(await download(`${media[0].remoteUrl}/thumbnail`))).corners).toEqual(UPRIGHT);
  });

  test('a refused or cancelled capture leaves nothing on the phone', async () => {
    await expect(take(sampleVideo(), 'video', { duration: 75_000 })).rejects.toThrow(
      'This video is 75 s long. The limit is 60 s.',
    );
    await expect(take(Buffer.alloc(0), 'video')).rejects.toThrow('empty file');
    Picker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    await captureMedia(engine, task.id, 'photo');
    expect([onPhone(), [...files.keys()], await notes()]).toEqual([[], [], []]);
  });

  test('a waiting photo survives an update that moves the documents folder', async () => {
    world.server.fail('unreachable');
    await take();
    const before = Paths.document;
    Paths.document = `${before}-updated`;
    for (const [uri, bytes] of [...files]) files.set(uri.replace(before, Paths.document), bytes).delete(uri);
    world.server.heal();
    await restart();
    await engine.syncNow();
    expect(await atOffice()).toHaveLength(1);
  });

  test('old confirmed copies are released, and unsent ones never', async () => {
    const pretendSize = (megabytes) =>
      Object.defineProperty(sampleVideo(), 'size', { value: megabytes * 2 ** 20 });
    await take(pretendSize(200), 'video');
    await take(pretendSize(200), 'video');
    await engine.syncNow();
    world.server.fail('unreachable', { path: '/media' });
    await take(pretendSize(400), 'video');
    await engine.syncNow();
    await until(() => files.size === 2);
    const held = [...onPhone()].sort((a, b) => a.takenAt.localeCompare(b.takenAt));
    expect(held.map(({ localUri, uploadState }) => [localUri !== null, uploadState])).toEqual([
      [false, 'done'],
      [true, 'done'],
      [true, 'pending'],
    ]);
  });

  test('a wipe removes files and cached images, also of a capture that is under way', async () => {
    files.set(`${Paths.cache}/DocumentPicker/customers.geojson`, Buffer.from('{}'));
    await take();
    setGps({ current: fixAt(SITE) });
    ImageManipulator.manipulate.mockImplementationOnce((uri) => {
      const context = ImageManipulator.manipulate(uri);
      return { ...context, renderAsync: () => context.renderAsync().finally(wipeMedia) };
    });
    await take();
    Picker.launchCameraAsync.mockImplementationOnce(() => wipeMedia().then(() => cameraResult(photo)));
    await captureMedia(engine, task.id, 'photo');
    expect([[...files.keys()], await notes()]).toEqual([[], []]);
    expect(await atOffice()).toHaveLength(1);
    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });
});

describe('recovery', () => {
  test.each([
    ['is resized', () => ImageManipulator.manipulate.mockReturnValueOnce({ renderAsync: never })],
    ['is queued', () => (engine.writes.addMedia = never)],
  ])('a kill before the photo %s loses nothing, and uses only the earlier fix', async (_step, hang) => {
    setGps({ current: fixAt(SITE) });
    hang();
    void take();
    await until(async () => (await AsyncStorage.getItem((await notes())[0] ?? 'none'))?.includes('"shot"'));
    if (engine.writes.addMedia === never)
      await until(() => [...files.keys()].every((uri) => uri.includes('/media/')));
    setGps({ current: fixAt(FURTHER) });
    await restart();
    expect(await recoverCaptures(engine)).toEqual([{ taskId: task.id, type: 'photo' }]);
    await restart();
    expect(await recoverCaptures(engine)).toEqual([]);
    await engine.syncNow();
    expect(await atOffice()).toMatchObject([{ taskId: task.id, ...SITE }]);
  });

  const leave = (name, bytes) => files.set(`${Paths.cache}/ImagePicker/${name}`, bytes);
  async function killBehindCamera(type = 'photo') {
    const opened = new Promise((resolve) =>
      Picker.launchCameraAsync.mockImplementationOnce(() => (resolve(), never())),
    );
    void captureMedia(engine, task.id, type);
    await opened;
    await restart();
  }

  test('Android’s camera file is found when the picker forgot its request, and no older or empty one', async () => {
    reloadAppAsync.mockClear();
    leave('older.jpeg', Object.assign(Buffer.from(photo), { modifiedAt: Date.now() - 5_000 }));
    await killBehindCamera();
    leave('cancelled.jpeg', Buffer.alloc(0));
    expect(await recoverCaptures(engine)).toMatchObject([{ problem: expect.stringContaining('again') }]);
    // The process lived on, so the picker would cancel every later call.
    expect(reloadAppAsync).toHaveBeenCalledTimes(onAndroid ? 1 : 0);

    await killBehindCamera();
    leave('taken.jpeg', photo);
    await recoverCaptures(engine);
    await engine.syncNow();
    expect(await atOffice()).toMatchObject(onAndroid ? [{ taskId: task.id }] : []);
  });

  test('a recovered video is measured, and one that is too long is refused with its length', async () => {
    async function recover(seconds) {
      await killBehindCamera('video');
      leave(`${seconds}.mp4`, Object.assign(Buffer.from(sampleVideo()), { seconds }));
      return (await recoverCaptures(engine))[0].problem;
    }
    expect(await recover(75)).toContain(onAndroid ? 'This video is 75 s long.' : 'Take the video again.');
    await recover(59);
    await engine.syncNow();
    expect(await atOffice()).toMatchObject(onAndroid ? [{ type: 'video' }] : []);
  });

  test('a photo that could not be queued is kept for another try', async () => {
    jest.spyOn(engine.writes, 'addMedia').mockRejectedValueOnce(new Error('Storage is full.'));
    const failure = await take().catch((error) => error);
    expect([failure.message, onPhone()]).toEqual(['Storage is full.', []]);
    await failure.retry();
    await engine.push();
    expect([(await atOffice()).length, await notes()]).toEqual([1, []]);
  });
});

describe('sending', () => {
  test('field case 4: a cut upload stays pending through a cleared cache, and arrives whole at 5 s', async () => {
    await take();
    world.server.fail('unreachable', { path: '/media', times: 1 });
    await take();
    await take();
    for (const uri of [...files.keys()]) if (uri.startsWith(Paths.cache)) files.delete(uri);
    clock.advance(4_999);
    await engine.push();
    expect(
      onPhone().filter(({ remoteUrl, uploadState }) => !remoteUrl && uploadState === 'pending'),
    ).toHaveLength(2);
    expect(storedFiles(world.server)).toHaveLength(1);

    clock.advance(1);
    await engine.push();
    const media = await atOffice();
    expect(media).toHaveLength(3);
    for (const { remoteUrl } of media)
      expect((await lookAt(await download(remoteUrl))).corners).toEqual(UPRIGHT);
  });

  test('after a lost reply the bytes are not sent again, even by a restarted app', async () => {
    world.server.fail('replyLost', { path: '/media', times: 1 });
    await take();
    expect(engine.status.pending).toBe(1);
    await restart();
    await engine.syncNow();
    expect([engine.status.pending, uploads(), (await atOffice()).length]).toEqual([0, 1, 1]);
  });

  test('a file that is gone fails with its reason, and the queue goes on', async () => {
    world.server.fail('unreachable');
    await take();
    files.clear();
    await take();
    world.server.heal();
    await engine.syncNow();
    expect(engine.status.entries).toMatchObject([
      { state: 'refused', problem: 'The file is no longer on this device.' },
      { state: 'sent' },
    ]);
  });

  test('an upload may take hours while it moves, and is given up after a minute still', async () => {
    await take();
    const capture = engine.status.entries[0].item.payload;
    let request;
    const call = async (_reply, config) => {
      if (config.url !== '/media') return { missing: [capture.id] };
      request = config;
      return new Promise((_resolve, reject) => config.signal.addEventListener('abort', reject));
    };
    const progress = [];
    const sending = createMediaPort({ call }, clock).upload(capture, (part) => progress.push(part));
    await until(() => request);
    for (let loaded = 1; loaded <= 150; loaded++) {
      clock.advance(59_000);
      request.onUploadProgress({ loaded, total: 200 });
    }
    expect([request.timeout, request.signal.aborted, progress.at(-1)]).toEqual([0, false, 0.75]);
    clock.advance(60_000);
    await expect(sending).rejects.toThrow('The upload stopped moving.');
  });
});
