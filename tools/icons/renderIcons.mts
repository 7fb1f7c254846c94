/** Renders the PNGs in `mobile/assets` from the bell mark: `npx tsx tools/icons/renderIcons.mts`. */
import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import { lightColors } from '../../mobile/src/shared/theme/palettes';
import { BELL } from '../../mobile/src/shared/ui/base/bellGeometry';

const IMAGE_SIZE_PX = 1024;
const OUTPUT_DIRECTORY = new URL('../../mobile/assets/', import.meta.url);

const IMAGES = [
  { fileName: 'icon.png', background: lightColors.brand, scale: 1 },
  // Android's mask keeps only the central 61% of an adaptive icon.
  { fileName: 'adaptive-icon.png', background: 'none', scale: 0.7 },
  { fileName: 'splash-icon.png', background: 'none', scale: 1.1 },
];

function buildSvg(background: string, scale: number): string {
  const { onBrand, accent } = lightColors;
  const offset = (BELL.size * (1 - scale)) / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}"
      viewBox="0 0 ${BELL.size} ${BELL.size}">
      <rect width="100%" height="100%" fill="${background}" />
      <g transform="translate(${offset} ${offset}) scale(${scale}) ${BELL.swingTransform}"
        fill="none" stroke-width="${BELL.strokeWidth}" stroke-linecap="round">
        <path d="${BELL.loopPath}" stroke="${onBrand}" />
        <path d="${BELL.bodyPath}" fill-rule="evenodd" fill="${onBrand}" />
        <path d="${BELL.clapperPath}" fill="${accent}" />
        <path d="${BELL.chimePath}" stroke="${accent}" />
      </g>
    </svg>`;
}

for (const { fileName, background, scale } of IMAGES) {
  const png = new Resvg(buildSvg(background, scale)).render().asPng();
  writeFileSync(new URL(fileName, OUTPUT_DIRECTORY), png);
}
