/* Draws every icon from app/src/assets/teaShoot.js. Run it after changing that shape. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import teaShoot from '../app/src/assets/teaShoot.js';
import { launchChromium } from './chromium.js';
import { fromRoot } from './root.js';

const INK = '#003A60';
const BAND = '#92DDF6';
const SQUARE = 'M0 0H100V100H0Z';
const ROUNDED = 'M20 0H80Q100 0 100 20V80Q100 100 80 100H20Q0 100 0 80V20Q0 0 20 0Z';

const ANDROID = 'app/android/app/src/main/res';
const IOS = 'app/ios/TeaGrower/Images.xcassets';
const WEB = 'app/web/public';

const lines = (parts) => `${parts.flat().filter(Boolean).join('\n')}\n`;

const svg = ({ size, scale, ground }) =>
  lines([
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">`,
    ground && `  <path d="${ground}" fill="${BAND}"/>`,
    `  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="${INK}" fill-rule="evenodd">`,
    teaShoot.map((shape) => `    <path d="${shape}"/>`),
    '  </g>',
    '</svg>',
  ]);

const androidVector = ({ size, scale, ground }) =>
  lines([
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `    android:width="${size}dp" android:height="${size}dp" android:viewportWidth="100" android:viewportHeight="100">`,
    ground && `    <path android:fillColor="${BAND}" android:pathData="${ground}" />`,
    `    <group android:pivotX="50" android:pivotY="50" android:scaleX="${scale}" android:scaleY="${scale}">`,
    teaShoot.map(
      (shape) =>
        `        <path android:fillColor="${INK}" android:fillType="evenOdd" android:pathData="${shape}" />`,
    ),
    '    </group>',
    '</vector>',
  ]);

const browser = await launchChromium();

const png = async (icon) => {
  const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
  await page.setContent(`<body style="margin:0;line-height:0">${svg(icon)}`);
  return page.screenshot();
};

const files = {
  // Launchers crop an adaptive icon to as little as the middle 61%.
  [`${ANDROID}/drawable/ic_launcher_foreground.xml`]: androidVector({ size: 108, scale: 0.5 }),
  [`${ANDROID}/drawable/ic_notification.xml`]: androidVector({ size: 24, scale: 0.95 }),
  [`${ANDROID}/mipmap-anydpi/ic_launcher.xml`]: androidVector({
    size: 48,
    scale: 0.72,
    ground: ROUNDED,
  }),
  [`${IOS}/AppIcon.appiconset/icon.png`]: await png({ size: 1024, scale: 0.72, ground: SQUARE }),
  [`${IOS}/LaunchMark.imageset/mark.svg`]: svg({ size: 144, scale: 1 }),
  [`${WEB}/icon.svg`]: svg({ size: 48, scale: 0.8, ground: ROUNDED }),
  [`${WEB}/icon-192.png`]: await png({ size: 192, scale: 0.68, ground: SQUARE }),
  [`${WEB}/icon-512.png`]: await png({ size: 512, scale: 0.68, ground: SQUARE }),
};
await browser.close();

for (const [name, content] of Object.entries(files)) {
  mkdirSync(path.dirname(fromRoot(name)), { recursive: true });
  writeFileSync(fromRoot(name), content);
}
