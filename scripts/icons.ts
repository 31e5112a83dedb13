import { readFileSync } from 'node:fs';
import sharp from 'sharp';

// Draws every bitmap icon from icon.svg. Android 8 and later use the vector in res/drawable.

const ANDROID = 'app/android/app/src/main/res';
const IOS = 'app/ios/App/App/Assets.xcassets';
const ANDROID_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const rounded = readFileSync('app/public/icons/icon.svg', 'utf8');
/** For systems that cut the corners themselves. */
const square = rounded.replace(/ rx="\d+"/, '');

function drawn(svg: string, size: number): ReturnType<typeof sharp> {
  return sharp(Buffer.from(svg), { density: 800 }).resize(size, size).png({ compressionLevel: 9 });
}

await Promise.all([
  drawn(rounded, 192).toFile('app/public/icons/icon-192.png'),
  drawn(rounded, 512).toFile('app/public/icons/icon-512.png'),
  drawn(square, 512).toFile('app/public/icons/maskable-512.png'),
  drawn(square, 180).toFile('app/public/icons/apple-touch-icon.png'),
  // The App Store refuses an icon with an alpha channel.
  drawn(square, 1024).removeAlpha().toFile(`${IOS}/AppIcon.appiconset/AppIcon-512@2x.png`),
  drawn(rounded, 288).toFile(`${IOS}/Splash.imageset/splash@3x.png`),
  ...Object.entries(ANDROID_SIZES).map(([density, size]) =>
    drawn(rounded, size).toFile(`${ANDROID}/mipmap-${density}/ic_launcher.png`),
  ),
]);
