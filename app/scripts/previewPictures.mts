import path from 'node:path';
import {Resvg} from '@resvg/resvg-js';

const font = path.join(
  import.meta.dirname,
  '../src/assets/fonts/RoundedMplus1c-Black.ttf',
);

const shine = (x: number, y: number, r: number): string =>
  `<circle cx="${x + r * 0.48}" cy="${y - r * 0.5}" r="${r * 0.13}" fill="#FFFFFF" opacity=".55"/>`;

const poolBall = (number: number, stripe: string, base = '#FFFFFF'): string => `
  <clipPath id="ball"><circle r="150"/></clipPath>
  <g clip-path="url(#ball)">
    <circle r="150" fill="${base}"/>
    <rect x="-150" y="-100" width="300" height="200" fill="${stripe}"/>
  </g>
  <circle r="76" fill="#FFFFFF"/>${shine(20, 10, 150)}
  <text y="35" font-size="96" fill="#111111">${number}</text>`;

const caromBalls = [
  [0, -66, '#E11D25'],
  [-82, 74, '#FFFFFF'],
  [82, 74, '#DBCA0D'],
] as const;

const carom = caromBalls
  .map(
    ([x, y, fill]) =>
      `<circle cx="${x}" cy="${y}" r="76" fill="${fill}"/>${shine(x, y, 76)}`,
  )
  .join('');

/** No words but the name, so that one picture serves both languages. Some chats crop it to its middle square. */
function picture(balls: string): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1200 630" text-anchor="middle">
    <rect width="1200" height="630"/>
    <rect x="24" y="24" width="1152" height="582" rx="48" fill="#32171C" stroke="#C91D24" stroke-width="6"/>
    <g transform="translate(600 240)">
      <path d="M-240 -8 -573 -14V14L-240 8Z" fill="#F1D48D"/>
      <rect x="-242" y="-8" width="26" height="16" rx="4" fill="#FFFFFF"/>${balls}
    </g>
    <text x="600" y="540" font-size="124" fill="#F1D48D">Steka</text>
  </svg>`;
  return new Resvg(svg, {font: {loadSystemFonts: false, fontFiles: [font]}})
    .render()
    .asPng();
}

const subjects = {
  steka: carom,
  '8ball': poolBall(8, '#111111', '#111111'),
  '9ball': poolBall(9, '#E8B400'),
  '10ball': poolBall(10, '#0A62E0'),
  '3cushion': carom,
  '1cushion': carom,
};

/** PNG, since chat apps show no SVG. */
export const previewPictures = Object.fromEntries(
  Object.entries(subjects).map(([name, balls]) => [
    `web/public/previews/${name}.png`,
    picture(balls),
  ]),
);
