// Renders the launcher icons and the iOS launch image from the logo's path.
import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const sharp = createRequire(path.resolve('server/package.json'))('sharp');

const TRUSS_PATH = 'M8 33L24 13L40 33ZM24 13V33M16 23L24 33L32 23';
const ANDROID_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

function renderLogo(size, cornerRadius) {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 48 48">
      <rect width="48" height="48" rx="${cornerRadius}" fill="#2563EB"/>
      <path d="${TRUSS_PATH}" fill="none" stroke="#FFFFFF" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`),
  );
}

async function saveImage(image, filePath) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  await image.png().toFile(filePath);
}

// The App Store refuses an icon with an alpha channel.
await saveImage(
  renderLogo(1024, 0).removeAlpha(),
  'ios/Kingpost/Images.xcassets/AppIcon.appiconset/icon.png',
);
await saveImage(renderLogo(288, 12), 'ios/Kingpost/Images.xcassets/LaunchLogo.imageset/logo.png');
for (const [density, size] of Object.entries(ANDROID_SIZES)) {
  const directory = `android/app/src/main/res/mipmap-${density}`;
  await saveImage(renderLogo(size, 12), `${directory}/ic_launcher.png`);
  await saveImage(renderLogo(size, 24), `${directory}/ic_launcher_round.png`);
}
