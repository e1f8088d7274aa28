import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import sharp from 'sharp';

/** Clockwise from the top left of an upright, unmirrored sample. */
export const UPRIGHT = ['red', 'lime', 'blue', 'yellow'];
const CORNERS = ['northwest', 'northeast', 'southeast', 'southwest'];
const BY_CHANNELS = { 100: 'red', '010': 'lime', '001': 'blue', 110: 'yellow', 111: 'white', '000': 'black' };

/** How a camera stores an upright scene under each EXIF orientation. */
const STORED = {
  1: (image) => image,
  5: (image) => image.flop().rotate(270),
  6: (image) => image.rotate(270),
};

/** A JPEG of four coloured quarters. `width` and `height` are as seen, after its EXIF rotation. */
export async function samplePhoto({ width = 640, height = 480, orientation = 1 } = {}) {
  const solid = (size, background) => ({ create: { width: size, height: size, channels: 3, background } });
  const quarters = UPRIGHT.map((colour, at) => ({ input: solid(8, colour), gravity: CORNERS[at] }));
  const small = await sharp(solid(16, 'white')).composite(quarters).png().toBuffer();
  const scene = await sharp(small)
    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
    .jpeg()
    .toBuffer();
  return STORED[orientation](sharp(scene)).withMetadata({ orientation }).jpeg().toBuffer();
}

/** A picture's format, size and corner colours, by its pixels alone. */
export async function lookAt(bytes) {
  const { format, width, height, orientation = 1 } = await sharp(bytes).metadata();
  const pixels = await sharp(bytes).resize(8, 8, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  const colourAt = (pixel) =>
    BY_CHANNELS[[0, 1, 2].map((at) => Number(pixels[pixel * 3 + at] > 127)).join('')];
  return { format, width, height, orientation, corners: [9, 14, 54, 49].map(colourAt) };
}

/** An MP4 header before noise: a video to the server, though no player could show it. */
export const sampleVideo = (bytes = 50_000, brand = 'mp42') =>
  Buffer.concat([Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0isommp42`), randomBytes(bytes - 24)]);

/** The files in a server's media folder, partial ones included. */
export function storedFiles({ dir }) {
  const folder = path.join(dir, 'media');
  const names = fs.existsSync(folder) ? fs.readdirSync(folder, { recursive: true }) : [];
  return names.filter((name) => name !== '.incoming').sort();
}

export const mediaFields = (task, extra = {}) => ({
  id: randomUUID(),
  taskId: task.id,
  type: 'photo',
  takenAt: new Date().toISOString(),
  ...extra,
});

/** Uploads as any API client would. `files` has the bytes of each file part. */
export async function upload(client, task, extra = {}, files = undefined) {
  const form = new FormData();
  for (const [name, value] of Object.entries(mediaFields(task, extra))) form.append(name, String(value));
  for (const [name, bytes] of Object.entries(files ?? { file: await samplePhoto() })) {
    form.append(name, new Blob([bytes]), 'upload');
  }
  return client.http.post('/media', form);
}

/** An upload that the caller feeds through `request`, then ends with `finish`. `status` is 0 if it was cut. */
export function openUpload(url, { token }, fields, bytes) {
  const part = (name) => `--edge\r\nContent-Disposition: form-data; name="${name}"`;
  const values = Object.entries(fields).map(([name, value]) => `${part(name)}\r\n\r\n${value}\r\n`);
  const head = `${values.join('')}${part('file')}; filename="upload"\r\n\r\n`;
  const tail = '\r\n--edge--\r\n';
  const request = http.request(`${url}/media`, {
    method: 'POST',
    agent: false,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'multipart/form-data; boundary=edge',
      'Content-Length': head.length + bytes + tail.length,
    },
  });
  const status = new Promise((resolve) =>
    request.on('response', (response) => resolve(response.resume().statusCode)).on('error', () => resolve(0)),
  );
  request.write(head);
  function finish(rest = Buffer.alloc(0)) {
    request.write(rest);
    request.end(tail);
    return status;
  }
  return { request, status, finish };
}

export async function until(holds) {
  while (!(await holds())) await new Promise((resolve) => setTimeout(resolve, 5));
}
