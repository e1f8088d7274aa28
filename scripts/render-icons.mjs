// Renders the app icons from assets/mark.svg.
import path from 'node:path';
import sharp from 'sharp';
import { root } from './lib/run.mjs';

const asset = (name) => path.join(root, 'assets', name);

async function render(name, { size, markSize, background }) {
  const mark = await sharp(asset('mark.svg'), { density: 800 }).resize(markSize).toBuffer();
  const channels = background ? 3 : 4;
  const icon = await sharp({
    create: { width: size, height: size, channels, background: background ?? '#00000000' },
  })
    .composite([{ input: mark }])
    .png()
    .toBuffer();
  // The App Store refuses an icon with an alpha channel.
  await (background ? sharp(icon).removeAlpha() : sharp(icon)).toFile(asset(name));
}

await render('icon.png', { size: 1024, markSize: 960, background: '#1B5E20' });
// Android masks an adaptive icon down to its middle two thirds.
await render('adaptive-icon.png', { size: 1024, markSize: 680 });
await render('favicon.png', { size: 96, markSize: 96, background: '#1B5E20' });
