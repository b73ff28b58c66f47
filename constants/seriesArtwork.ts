import type { CourseSeries } from '@/domain/catalog/series';

/** The paths are drawn on a square of this size. */
export const ARTWORK_SIZE = 64;

type Shape = Readonly<{ d: string; fill?: string; stroke?: string; opacity?: number }>;

export type Artwork = Readonly<{ gradient: readonly [string, string]; shapes: readonly Shape[] }>;

const WHITE = '#FFFDF8';
const YELLOW = '#FFD166';
const NAVY = '#1B2A41';

function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function drawRoundedRectangle(x: number, y: number, width: number, height: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  return (
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}${arc} ${-radius} ${radius}` +
    `h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}${arc} ${radius} ${-radius}z`
  );
}

/** Drawn behind the shapes of every artwork. */
export const ARTWORK_WAVE: Shape = { d: 'M0 46q16-9 32 0t32 0v18H0z', fill: WHITE, opacity: 0.14 };

export const USER_COURSE_ARTWORK: Artwork = {
  gradient: ['#7C93AD', '#44586F'],
  shapes: [
    { d: drawRoundedRectangle(19, 15, 33, 24, 4), fill: WHITE, opacity: 0.5 },
    { d: drawRoundedRectangle(12, 23, 35, 26, 4), fill: WHITE },
    { d: 'M19 32h21M19 40h12', stroke: '#44586F' },
  ],
};

export const SERIES_ARTWORK: Record<CourseSeries, Artwork> = {
  // An open book
  comprehensive: {
    gradient: ['#22C3B0', '#087A7C'],
    shapes: [
      { d: 'M11 18q11-3 20 3v27q-9-6-20-3zM53 18q-11-3-20 3v27q9-6 20-3z', fill: WHITE },
      { d: 'M16 26q5-.5 10 2M16 34q5-.5 10 2', stroke: '#12A095' },
      { d: 'M41 17.5l7-.4V32l-3.5-3-3.5 3.5z', fill: '#FF7A59' },
    ],
  },
  // A lightning bolt
  intensive: {
    gradient: ['#FF9A3D', '#E0452F'],
    shapes: [
      { d: drawCircle(32, 32, 19), fill: YELLOW, opacity: 0.45 },
      { d: 'M37 12L20 35h11l-4 17 17-24H33z', fill: WHITE, stroke: WHITE },
    ],
  },
  // Two speech bubbles
  examples: {
    gradient: ['#A384F5', '#5B3FC4'],
    shapes: [
      { d: `${drawRoundedRectangle(29, 28, 25, 18, 6)}M40 45h8v8z`, fill: YELLOW },
      { d: `${drawRoundedRectangle(10, 13, 33, 24, 7)}M17 36h9l-9 8z`, fill: WHITE },
      { d: 'M18 22q4-4 8.5 0t8.5 0M18 29q4-4 8.5 0t8.5 0', stroke: '#6A4DD0' },
    ],
  },
  // A framed landscape
  picture: {
    gradient: ['#7FD06A', '#238A55'],
    shapes: [
      { d: drawRoundedRectangle(11, 14, 42, 36, 5), fill: WHITE },
      { d: drawRoundedRectangle(15, 18, 34, 28, 2), fill: '#BFE6FA' },
      { d: drawCircle(41, 26, 4.5), fill: '#FFB627' },
      { d: 'M15 41l11-14 9 12 5-5 9 8v4H15z', fill: '#238A55' },
    ],
  },
  // A suitcase
  phrasebook: {
    gradient: ['#45BDF5', '#1670CE'],
    shapes: [
      { d: 'M25 22v-4q0-3 3-3h8q3 0 3 3v4', stroke: WHITE },
      { d: drawRoundedRectangle(11, 22, 42, 27, 5), fill: YELLOW },
      { d: 'M18 22h4v27h-4zM42 22h4v27h-4z', fill: '#E08A1E' },
      { d: drawCircle(32, 35.5, 5), fill: WHITE },
    ],
  },
  // A paper plane
  abroad: {
    gradient: ['#7E9BFF', '#3B46B8'],
    shapes: [
      { d: 'M53 13L27 36v12l7-7z', fill: '#C5D0FF' },
      { d: 'M53 13L11 28l12 6zM53 13L28 37l16 9z', fill: WHITE },
      { d: 'M19 41l-7 7M21 49l-3 3', stroke: YELLOW },
    ],
  },
  // A clapperboard
  film: {
    gradient: ['#F2607A', '#9C1F58'],
    shapes: [
      { d: 'M13 28h39v18q0 4-4 4H17q-4 0-4-4z', fill: WHITE },
      { d: 'M11 19l38-8 1.7 8-38 8z', fill: NAVY },
      { d: 'M17 17.7l6-1.2 5 7.3-6 1.2zM32 14.6l6-1.3 5 7.3-6 1.3z', fill: WHITE },
      { d: 'M29 34.5l8 4.5-8 4.5z', fill: '#C23866', stroke: '#C23866' },
    ],
  },
  // A rising chart
  business: {
    gradient: ['#3F74A8', '#1B3559'],
    shapes: [
      { d: drawRoundedRectangle(13, 39, 10, 11, 2), fill: WHITE, opacity: 0.6 },
      { d: drawRoundedRectangle(27, 34, 10, 16, 2), fill: WHITE, opacity: 0.8 },
      { d: drawRoundedRectangle(41, 27, 10, 23, 2), fill: WHITE },
      { d: 'M14 30l11-9 7 4 15-11M39 13h9v8', stroke: YELLOW },
    ],
  },
  // A graduation cap
  grammar: {
    gradient: ['#F7C548', '#D6841A'],
    shapes: [
      { d: 'M19 31h26v11q-13 10-26 0z', fill: '#34496B' },
      { d: 'M32 16l22 10-22 10-22-10z', fill: NAVY, stroke: NAVY },
      { d: 'M32 26l18 4v10', stroke: WHITE },
      { d: drawCircle(50, 43, 3.2), fill: WHITE },
    ],
  },
  // A bear's face
  kids: {
    gradient: ['#FF9CC6', '#E8549A'],
    shapes: [
      { d: drawCircle(18, 20, 7) + drawCircle(46, 20, 7) + drawCircle(32, 34, 18), fill: WHITE },
      { d: drawCircle(17.5, 19.5, 3) + drawCircle(46.5, 19.5, 3) + drawCircle(32, 40, 8), fill: YELLOW },
      { d: drawCircle(24.5, 30, 2.2) + drawCircle(39.5, 30, 2.2) + drawCircle(32, 37, 2.6), fill: NAVY },
      { d: 'M27.5 41.5h9q-1 4-4.5 4t-4.5-4z', fill: '#C23866' },
    ],
  },
};
