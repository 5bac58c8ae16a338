// Renders each Lucide icon that src/constants/icons.ts imports, at 1x, 2x and 3x.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

const FOLDER = 'src/assets/icons';
const SIZE = 24;

const names = [
  ...readFileSync('src/constants/icons.ts', 'utf8').matchAll(
    /icons\/([\w-]+)\.png/g,
  ),
].map(match => match[1]);

rmSync(FOLDER, { recursive: true, force: true });
mkdirSync(FOLDER, { recursive: true });

for (const name of names) {
  const svg = readFileSync(
    `node_modules/lucide-static/icons/${name}.svg`,
    'utf8',
  ).replace('stroke-width="2"', 'stroke-width="1.75"');
  for (const scale of [1, 2, 3]) {
    const image = new Resvg(svg, {
      fitTo: { mode: 'width', value: SIZE * scale },
      font: { loadSystemFonts: false },
    });
    const suffix = scale === 1 ? '' : `@${scale}x`;
    writeFileSync(`${FOLDER}/${name}${suffix}.png`, image.render().asPng());
  }
}
console.log(`Rendered ${names.length} icons.`);
