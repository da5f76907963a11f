// Draws the app's icon, a cue and three carom balls, for both phones and the browser, and the pictures of shared links.
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {Resvg} from '@resvg/resvg-js';
import {PNG} from 'pngjs';
import {previewPictures} from './previewPictures.mts';

const ground = `
  <radialGradient id="glow" cx=".6" cy=".4" r=".8">
    <stop stop-color="#650606"/><stop offset="1" stop-color="#0E0E10"/>
  </radialGradient>
  <rect width="100" height="100" fill="url(#glow)"/>`;

const ball = (x: number, y: number, fill: string): string => `
    <circle cx="${x}" cy="${y}" r="15" fill="${fill}"/>
    <circle cx="${x + 6}" cy="${y - 5}" r="3" fill="#FFFFFF" opacity=".55"/>`;

const mark = (scale: number): string => `
  <g transform="translate(50 50) scale(${scale}) rotate(-45)">
    <path d="M-26 -2.2 -140 -6V6L-26 2.2Z" fill="#F1D48D"/>
    <rect x="-27" y="-2.2" width="6" height="4.4" rx="1" fill="#FFFFFF"/>
    ${ball(-2, 0, '#FFFFFF').trim()}${ball(26, -16.2, '#E11D25')}${ball(26, 16.2, '#DBCA0D')}
  </g>`;

const svg = (body: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${body}\n</svg>\n`;

const png = (body: string, size: number): Buffer =>
  new Resvg(svg(body), {
    fitTo: {mode: 'width', value: size},
    font: {loadSystemFonts: false},
  })
    .render()
    .asPng();

/** The App Store refuses an icon with an alpha channel. */
const opaque = (image: Buffer): Buffer =>
  PNG.sync.write(PNG.sync.read(image), {colorType: 2});

const square = ground + mark(0.88);
const rounded = `
  <clipPath id="tile"><rect width="100" height="100" rx="22"/></clipPath>
  <g clip-path="url(#tile)">${square}</g>`;
const android = 'android/app/src/main/res';
const ios = 'ios/Steka/Images.xcassets';

const files = {
  ...previewPictures,
  'web/public/icon-192.png': png(rounded, 192),
  'web/public/icon-512.png': png(rounded, 512),
  'web/public/icon-maskable.png': png(ground + mark(0.7), 512),
  'web/public/notification-badge.png': png(mark(1.05), 96),
  'web/public/favicon.svg': svg(rounded),
  'web/public/apple-touch-icon.png': opaque(png(square, 180)),
  [`${ios}/AppIcon.appiconset/AppIcon.png`]: opaque(png(square, 1024)),
  [`${ios}/LaunchMark.imageset/LaunchMark@2x.png`]: png(rounded, 240),
  [`${ios}/LaunchMark.imageset/LaunchMark@3x.png`]: png(rounded, 360),
  [`${android}/mipmap-xxxhdpi/ic_launcher.png`]: png(rounded, 192),
  [`${android}/mipmap-xxxhdpi/ic_launcher_background.png`]: png(ground, 432),
  // Launchers crop an adaptive icon to its middle three fifths.
  [`${android}/mipmap-xxxhdpi/ic_launcher_foreground.png`]: png(
    mark(0.54),
    432,
  ),
  [`${android}/drawable-xxxhdpi/launch_mark.png`]: png(rounded, 480),
  [`${android}/drawable-xxxhdpi/ic_notification.png`]: png(mark(1.05), 96),
};

for (const [name, content] of Object.entries(files)) {
  const file = path.join(import.meta.dirname, '..', name);
  mkdirSync(path.dirname(file), {recursive: true});
  writeFileSync(file, content);
}
