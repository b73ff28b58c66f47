import { Resvg } from '@resvg/resvg-js';
import { renderToStaticMarkup } from 'react-dom/server';

import type { FrameState } from '@/scripts/film/animation/sampleFrame';
import { Frame } from '@/scripts/film/drawing/Frame';

/** Returns the frame's RGBA pixels. */
export function rasterizeFrame(frame: FrameState): Buffer {
  const svg = renderToStaticMarkup(<Frame frame={frame} />);
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().pixels;
}
