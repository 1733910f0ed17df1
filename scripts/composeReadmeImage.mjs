// Joins five of the pictures from `npm run screenshots` into the README's strip.
import { createRequire } from 'node:module';
import path from 'node:path';

const sharp = createRequire(path.resolve('server/package.json'))('sharp');

const SCREEN_NAMES = [
  'client-overview',
  'schedule',
  'plan-sheet',
  'change-order-offer',
  'job-page',
];
const SCREEN = { width: 390, height: 844 };
const GAP = 24;

const cornerMask = Buffer.from(
  `<svg width="${SCREEN.width}" height="${SCREEN.height}"><rect width="100%" height="100%" rx="40"/></svg>`,
);
const layers = await Promise.all(
  SCREEN_NAMES.map(async (name, index) => ({
    input: await sharp(`build/screenshots/${name}-390-light.png`)
      .composite([{ input: cornerMask, blend: 'dest-in' }])
      .toBuffer(),
    left: GAP + index * (SCREEN.width + GAP),
    top: GAP,
  })),
);
const width = GAP + SCREEN_NAMES.length * (SCREEN.width + GAP);
await sharp({
  create: { width, height: SCREEN.height + 2 * GAP, channels: 3, background: '#DFE4EE' },
})
  .composite(layers)
  .png({ compressionLevel: 9 })
  .toFile('docs/images/screens.png');
