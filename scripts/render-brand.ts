// Draws the app's mark and writes every icon and splash image from it.
import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { PNG } from 'pngjs';

interface Inks {
  readonly daysLeft: string;
  readonly daysUsed: string;
  readonly pin: string;
}

interface Picture {
  /** The side of the square, in points. */
  readonly side: number;
  /** The width of the mark at its centre, in points. */
  readonly mark: number;
  readonly inks: Inks;
  readonly background?: string;
}

const COLOUR: Inks = { daysLeft: '#62C268', daysUsed: '#444444', pin: '#FFF' };
// Android tints these by their alpha alone.
const MASK: Inks = { daysLeft: '#FFF', daysUsed: '#FFFFFF55', pin: '#FFF' };

const SEGMENTS = 12;
const SEGMENTS_LEFT = 8;
const RING_RADIUS = 44;
const PIN =
  'M0 25C-7 18-18 7-18-5a18 18 0 0 1 36 0C18 7 7 18 0 25ZM0-12a7 7 0 1 0 0 14a7 7 0 0 0 0-14Z';

/** A ring of days round a map pin, 100 units wide and centred on the origin. */
function drawMark(inks: Inks): string {
  const onRing = (step: number): string => {
    const angle = (2 * Math.PI * step) / SEGMENTS;
    return `${RING_RADIUS * Math.sin(angle)} ${-RING_RADIUS * Math.cos(angle)}`;
  };
  const ring = Array.from({ length: SEGMENTS }, (_, step) => {
    const ink = step < SEGMENTS_LEFT ? inks.daysLeft : inks.daysUsed;
    const [from, to] = [onRing(step + 0.07), onRing(step + 0.93)];
    return `<path d="M${from}A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${to}" stroke="${ink}"/>`;
  });
  return `<g fill="none" stroke-width="12">${ring.join('')}</g>
    <path d="${PIN}" fill="${inks.pin}" fill-rule="evenodd"/>`;
}

function render(file: string, picture: Picture, scale: number): void {
  const { side, mark, inks, background } = picture;
  const units = (100 * side) / mark;
  const viewBox = [-units / 2, -units / 2, units, units].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">
    ${drawMark(inks)}</svg>`;
  const fitTo = { mode: 'width', value: side * scale } as const;
  const png = new Resvg(svg, { background, fitTo }).render().asPng();
  // The App Store refuses an icon with an alpha channel, even an opaque one.
  const bytes = background
    ? PNG.sync.write(PNG.sync.read(png), { colorType: 2 })
    : png;

  const path = join(__dirname, '..', file);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
}

const RES = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID: Record<string, Picture> = {
  'mipmap/ic_launcher_foreground': { side: 108, mark: 54, inks: COLOUR },
  'mipmap/ic_launcher_monochrome': { side: 108, mark: 50, inks: MASK },
  'drawable/ic_stat_days': { side: 24, mark: 22, inks: MASK },
  'drawable/splash_logo': { side: 288, mark: 120, inks: COLOUR },
};

for (const [resource, picture] of Object.entries(ANDROID)) {
  const [kind, name] = resource.split('/');
  for (const [density, scale] of Object.entries(DENSITIES)) {
    render(`${RES}/${kind}-${density}/${name}.png`, picture, scale);
  }
}

const CATALOG = 'ios/TravelDayTracker/Images.xcassets';
const icon = { side: 64, mark: 46, inks: COLOUR, background: '#000' };
render(`${CATALOG}/AppIcon.appiconset/icon.png`, icon, 16);
render('assets/brand/icon.png', icon, 3);

for (const scale of [1, 2, 3]) {
  const file = `${CATALOG}/SplashLogo.imageset/logo@${scale}x.png`;
  render(file, { side: 120, mark: 120, inks: COLOUR }, scale);
}
