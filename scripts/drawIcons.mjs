// Draws every icon and launch image from frontend/assets/mark.json. Run it after changing the mark.
import { readFileSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';

const { size, strokeWidth, path } = JSON.parse(readFileSync('frontend/assets/mark.json', 'utf8'));
const ANDROID = 'frontend/android/app/src/main/res';
const IOS = 'frontend/ios/WeightLossCommunity/Images.xcassets';
const DENSITIES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

/** `rounding` is the corners' radius, as a share of the side. */
function icon(pixels, rounding) {
  return sharp(
    Buffer.from(`<svg width="${pixels}" height="${pixels}" viewBox="0 0 ${size} ${size}">
      <linearGradient id="g" x2="1" y2="1"><stop stop-color="#516CE7"/><stop offset="1" stop-color="#764BA2"/></linearGradient>
      <rect width="${size}" height="${size}" rx="${size * rounding}" fill="url(#g)"/>
      <path d="${path}" fill="none" stroke="white" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`),
  );
}

function vector(dp, scale) {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${size}" android:viewportHeight="${size}">
    <group android:pivotX="${size / 2}" android:pivotY="${size / 2}" android:scaleX="${scale}" android:scaleY="${scale}">
        <path android:pathData="${path}" android:strokeColor="#FFFFFF"
            android:strokeWidth="${strokeWidth}" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
`;
}

for (const [density, pixels] of Object.entries(DENSITIES)) {
  await icon(pixels, 0.2).toFile(`${ANDROID}/mipmap-${density}/ic_launcher.png`);
  await icon(pixels, 0.5).toFile(`${ANDROID}/mipmap-${density}/ic_launcher_round.png`);
}
writeFileSync(`${ANDROID}/drawable/ic_launcher_foreground.xml`, vector(108, 0.75));
writeFileSync(`${ANDROID}/drawable/ic_notification.xml`, vector(24, 1.7));
// The App Store refuses an icon with an alpha channel.
await icon(1024, 0).removeAlpha().toFile(`${IOS}/AppIcon.appiconset/icon.png`);
await icon(288, 0.5).toFile(`${IOS}/LaunchLogo.imageset/logo.png`);
await icon(192, 0.2).toFile('frontend/web/public/icon.png');
