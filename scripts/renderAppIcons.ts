// Renders the PNG files in assets/ from constants/logo.ts.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { createLogoSvg } from '@/constants/logo';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');

function renderIcon(fileName: string, widthPixels: number, svg: string): void {
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: widthPixels } }).render();
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), image.asPng());
}

renderIcon('icon.png', 1024, createLogoSvg({ background: 'square' }));
renderIcon('splash-icon.png', 512, createLogoSvg({ background: 'rounded' }));
// Android may mask everything outside the central 61% of an adaptive icon.
renderIcon('adaptive-icon.png', 1024, createLogoSvg({ background: 'none', markScale: 0.68 }));
// Android draws only the alpha channel of a notification icon.
renderIcon(
  'notification-icon.png',
  96,
  createLogoSvg({ background: 'none', markScale: 1.35, isMonochrome: true }),
);
