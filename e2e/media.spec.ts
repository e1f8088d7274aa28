import fs from 'node:fs';
import sharp from 'sharp';
import { SITE } from '../tests/support/crew';
import { UPRIGHT, lookAt, samplePhoto, upload } from '../tests/support/mediaSamples';
import { feedChooser } from './support/files';
import { DESK, ON_SITE, PHONE, button, expect, expectAccessible, shown, test } from './support/fixtures';
import { recordVideo, slowedDown } from './support/recording';

const openTask = (page) => button(page, /^Inspect hydrant/).click();
const tiles = (page, noun) => button(page, new RegExp(`^${noun}, `));
const file = (name, mimeType, buffer) => ({ name, mimeType, buffer });
const pick = (page, type, chosen) => feedChooser(page, `Add ${type}`, chosen);

async function arrived({ dispatcher }, count) {
  await expect.poll(async () => (await dispatcher.pull()).media.length).toBe(count);
  return (await dispatcher.pull()).media;
}

const download = async ({ dispatcher }, url) =>
  (await dispatcher.http.get(url, { responseType: 'arraybuffer' })).data;

async function expectToPlay(page) {
  const video = page.locator('video');
  await video.evaluate((element) => Object.assign(element, { muted: true }).play());
  await expect(video).toHaveJSProperty('ended', true);
  await expect(video).toHaveJSProperty('videoWidth', 320);
}

test('a recorded video plays offline, uploads with its still, and plays at the office', async ({
  open,
  crew,
}) => {
  await crew.addTask({ status: 'inProgress', location: SITE });
  const phone = await open(crew.worker, ON_SITE);
  const video = await recordVideo(phone);
  await openTask(phone);
  await pick(phone, 'video', file('long.webm', 'video/webm', slowedDown(video, 200)));
  await expect(shown(phone, /^This video is \d+ s long\. The limit is 60 s\.$/)).toBeVisible();

  await phone.context().setOffline(true);
  await pick(phone, 'video', file('site.webm', 'video/webm', video));
  await tiles(phone, 'Video').click();
  await expectToPlay(phone);
  await phone.context().setOffline(false);
  const [media] = await arrived(crew, 1);
  expect((await download(crew, media.remoteUrl)).equals(video)).toBe(true);
  expect((await lookAt(await download(crew, `${media.remoteUrl}/thumbnail`))).corners).toEqual(UPRIGHT);

  const office = await open(crew.dispatcher, DESK);
  await openTask(office);
  await expect(tiles(office, 'Video').locator('img')).toHaveJSProperty('naturalWidth', 320);
  await tiles(office, 'Video').click();
  await expectToPlay(office);
  await expectAccessible(office);
});

test('field case 11: picked files arrive as upright JPEGs, or are refused with the cause', async ({
  open,
  crew,
}, info) => {
  await crew.addTask({ status: 'inProgress' });
  const phone = await open(crew.worker, ON_SITE);
  await openTask(phone);
  const clear = { width: 300, height: 200, channels: 4, background: '#0000' };
  const pictures = [
    file('5.jpg', 'image/jpeg', await samplePhoto({ width: 1200, height: 1800, orientation: 5 })),
    file('6.jpg', 'image/jpeg', await samplePhoto({ width: 1800, height: 1200, orientation: 6 })),
    file('large.jpg', 'image/jpeg', await samplePhoto({ width: 3264, height: 2448 })),
    file('sketch.png', 'image/png', await sharp({ create: clear }).png().toBuffer()),
  ];
  for (const picture of pictures) await pick(phone, 'photo', picture);
  const media = await arrived(crew, 4);
  const jpeg = (width, height, corners = UPRIGHT) => ({
    format: 'jpeg',
    width,
    height,
    orientation: 1,
    corners,
  });
  expect(await Promise.all(media.map(({ remoteUrl }) => download(crew, remoteUrl).then(lookAt)))).toEqual([
    jpeg(1200, 1800),
    jpeg(1800, 1200),
    jpeg(2048, 1536),
    jpeg(300, 200, new Array(4).fill('white')),
  ]);

  const text = Buffer.from('Not a picture.');
  for (const [type, chosen, words] of [
    ['photo', file('a.heic', 'image/heic', text), /cannot read that picture/],
    ['photo', file('a.pdf', 'application/pdf', text), /not a photo or video/],
    ['video', file('a.avi', 'video/x-msvideo', text), /must be an MP4, MOV or WebM/],
    ['video', file('a.mp4', 'video/mp4', text), /cannot read that video/],
  ]) {
    await pick(phone, type, chosen);
    await expect(shown(phone, words)).toBeVisible();
  }

  const earlier = info.outputPath('earlier.jpg');
  const madeAt = new Date(Math.floor(Date.now() / 1000) * 1000 - 10_000);
  fs.writeFileSync(earlier, await samplePhoto());
  fs.utimesSync(earlier, madeAt, madeAt);
  await pick(phone, 'photo', earlier);
  await expect(shown(phone, /the file was made earlier/)).toBeVisible();
  expect((await arrived(crew, 5))[4]).toMatchObject({ lat: null, takenAt: madeAt.toISOString() });
  await expectAccessible(phone);
});

test('the viewer swipes, pinches and leads to the pin, which leads back', async ({ open, crew }) => {
  const task = await crew.addTask({ status: 'inProgress', location: SITE });
  for (const place of [{}, SITE, { ...SITE, lat: SITE.lat + 0.01 }]) await upload(crew.worker, task, place);
  const page = await open(crew.dispatcher, { ...PHONE, hasTouch: true });
  const screen = await page.context().newCDPSession(page);
  async function drag(...paths) {
    const touch = (type, step) =>
      screen.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: paths.map(([from, to], id) => ({ id, x: from + ((to - from) * step) / 10, y: 300 })),
      });
    await touch('touchStart', 0);
    for (let step = 1; step <= 10; step++) await touch('touchMove', step);
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  const picture = page.getByRole('img', { name: /^Photo taken/ });
  async function expectPage(number) {
    await expect(shown(page, `Photo ${number} of 3`)).toBeVisible();
    await expect.poll(() => picture.boundingBox()).toMatchObject({ x: 0, width: PHONE.viewport.width });
  }

  await openTask(page);
  await tiles(page, 'Photo').nth(1).click();
  await expectPage(2);
  await drag([350, 40]);
  await expectPage(3);
  await expect(shown(page, 'Far from site')).toBeVisible();
  await expectAccessible(page);

  await drag([170, 70], [220, 320]);
  await expect
    .poll(async () => (await picture.boundingBox()).width)
    .toBeGreaterThan(2 * PHONE.viewport.width);
  await drag([40, 350]);
  await button(page, 'Zoom out').click();
  await expectPage(3);
  await button(page, 'Previous').click();
  await expectPage(2);

  await button(page, 'Show on map').click();
  await button(page, 'Open photo').click();
  await expectPage(2);
  await page.keyboard.press('ArrowLeft');
  await expectPage(1);
  await expect(button(page, 'Show on map')).toBeDisabled();
});

test('field case 5: offline, the office is told why a photo does not show, and it loads on return', async ({
  open,
  crew,
}) => {
  await upload(crew.worker, await crew.addTask());
  const office = await open(crew.dispatcher, DESK);
  await openTask(office);
  await expect(tiles(office, 'Photo').locator('img')).toHaveJSProperty('naturalWidth', 320);
  await office.context().setOffline(true);
  await tiles(office, 'Photo').click();
  await expect(shown(office, 'Not available offline')).toBeVisible();
  await office.context().setOffline(false);
  await expect(office.getByRole('img', { name: /^Photo taken/ })).toHaveJSProperty('naturalWidth', 640);
});

test('a long series loads only its newest thumbnails, and the viewer only its neighbours', async ({
  open,
  crew,
  server,
}) => {
  const task = await crew.addTask();
  const file = await samplePhoto();
  for (let count = 0; count < 30; count++) await upload(crew.worker, task, {}, { file });
  const fetched = (pattern) => new Set(server.requests.filter((request) => pattern.test(request))).size;
  const office = await open(crew.dispatcher, DESK);
  await openTask(office);
  await expect(tiles(office, 'Photo').locator('img')).toHaveCount(12);
  expect(fetched(/thumbnail$/)).toBe(12);
  await button(office, 'Show earlier (18)').click();
  await tiles(office, 'Photo').nth(15).click();
  await expect(office.getByRole('img', { name: /^Photo taken/ })).toBeInViewport();
  await expect.poll(() => fetched(/^GET \/media\/[^/]+$/)).toBe(3);
});

test('a photo is geotagged though the browser has not moved for minutes', async ({ open, crew }, info) => {
  await crew.addTask({ status: 'inProgress' });
  const phone = await open(crew.worker, ON_SITE);
  await openTask(phone);
  const later = new Date(Date.now() + 5 * 60_000);
  const photo = info.outputPath('site.jpg');
  fs.writeFileSync(photo, await samplePhoto());
  fs.utimesSync(photo, later, new Date(later.getTime() + 30_000));
  await phone.clock.setSystemTime(later);
  await pick(phone, 'photo', photo);
  expect(await arrived(crew, 1)).toMatchObject([SITE]);
});
