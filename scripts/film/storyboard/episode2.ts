import { Kitchen } from '@/scripts/film/sets/Kitchen';
import { Market } from '@/scripts/film/sets/Market';

import type { Scene, Storyboard } from './types';

const STALL_SHOT = { x: 390, y: 186, zoom: 1.4 };
const CAKE_SHOT = { x: 380, y: 194, zoom: 1.55 };

const market: Scene = {
  set: Market,
  opening: {
    Maya: { x: 110, pose: 'hold', prop: 'basket' },
    Ben: { x: 435, facing: 'left' },
    seagull: { x: 150, y: 305, facing: 'right' },
  },
  cuesByLineId: {
    'e2-01': [
      { Maya: { x: 255 }, Ben: { pose: 'wave', expression: 'joyful' } },
      {
        at: 'the new',
        camera: 'Ben',
        Ben: { pose: 'explain', expression: 'friendly' },
        bubble: ['woman-cook-medium', 'red-question-mark'],
      },
    ],
    'e2-02': [
      { camera: 'Maya', Maya: { expression: 'joyful' }, Ben: { pose: 'rest' } },
      { at: 'broken', bubble: ['broken-cup', 'broken-cup', 'broken-cup'], Ben: { expression: 'surprised' } },
      { at: 'so far', Maya: { expression: 'embarrassed' } },
    ],
    'e2-03': [
      { camera: 'Ben', Ben: { pose: 'handsOnHips', expression: 'joyful' }, Maya: { expression: 'friendly' } },
      {
        at: 'What',
        camera: STALL_SHOT,
        Ben: { pose: 'shrug', expression: 'friendly' },
        bubble: ['basket', 'red-question-mark'],
      },
    ],
    'e2-04': [
      { camera: 'Maya', Ben: { pose: 'rest' }, bubble: ['six-eggs'] },
      { at: 'some', bubble: ['six-eggs', 'strawberry'] },
      { at: "It's", Maya: { expression: 'joyful' }, bubble: ['balloon', 'birthday-cake'] },
    ],
    'e2-05': [
      { camera: 'Ben', Ben: { pose: 'think', expression: 'worried' }, Maya: { expression: 'friendly' } },
      { at: 'made', bubble: ['birthday-cake', 'red-question-mark'] },
    ],
    'e2-06': [
      { camera: { x: 250, y: 186, zoom: 2.3 }, Maya: { expression: 'curious' } },
      { at: 'but', Maya: { pose: 'shrug', expression: 'sly' } },
    ],
    'e2-07': [
      {
        camera: STALL_SHOT,
        Ben: { pose: 'offer', expression: 'friendly' },
        Maya: { pose: 'hold', expression: 'friendly' },
        bubble: ['five-pounds'],
      },
      {
        at: 'And',
        camera: 'wide',
        Ben: { pose: 'wave', expression: 'embarrassed' },
        Maya: { x: 90, facing: 'left', expression: 'joyful' },
        seagull: { x: 190, y: 110, facing: 'left', isFlapping: true },
        bubble: ['four-leaf-clover'],
      },
    ],
  },
};

const kitchen: Scene = {
  set: Kitchen,
  opening: {
    Angus: { x: 10 },
    Maya: { x: 250, facing: 'left' },
    Rosie: { x: 710, facing: 'left' },
    seagull: { x: 404, y: 165 },
  },
  cuesByLineId: {
    'e2-08': [
      { Angus: { x: 95, pose: 'handOnChest', expression: 'joyful' }, bubble: ['nose-light', 'sparkles'] },
      { at: 'May', camera: 'Angus', Angus: { pose: 'point', expression: 'friendly' }, bubble: ['shortcake'] },
    ],
    'e2-09': [
      {
        camera: 'Maya',
        Maya: { pose: 'offer', prop: 'shortcake', expression: 'joyful' },
        Angus: { pose: 'rest' },
      },
      { at: 'Be', Angus: { pose: 'hold' } },
      {
        at: 'what',
        Maya: { pose: 'handOnChest', prop: null, expression: 'curious' },
        Angus: { prop: 'shortcake' },
        bubble: ['thumbs-up', 'thumbs-down'],
      },
      { at: '?', Angus: { pose: 'think', expression: 'joyful' } },
    ],
    'e2-10': [
      {
        camera: { x: 100, y: 174, zoom: 3.2 },
        Angus: { pose: 'handOnChest', prop: null, expression: 'disgusted' },
      },
      {
        at: 'Could',
        camera: 'Angus',
        Angus: { pose: 'offer' },
        Maya: { pose: 'rest', expression: 'worried' },
        bubble: ['glass-of-water'],
      },
    ],
    'e2-11': [
      {
        camera: 'Maya',
        Maya: { pose: 'gasp', expression: 'surprised' },
        Angus: { pose: 'handOnChest', prop: 'glass-of-water', expression: 'worried' },
      },
      { at: 'used', Maya: { pose: 'hold', prop: 'salt' }, bubble: ['salt'] },
      { at: 'instead', bubble: ['salt', 'no-sugar'], Rosie: { x: 520 } },
    ],
    'e2-12': [
      {
        camera: CAKE_SHOT,
        Rosie: { pose: 'point', expression: 'surprised' },
        Maya: { facing: 'right', pose: 'rest', prop: null, expression: 'worried' },
        Angus: { pose: 'rest', prop: null },
        seagull: { x: 420, y: 272 },
      },
      { at: 'Captain', camera: { x: 450, y: 232, zoom: 2.3 }, seagull: { isDisgusted: true } },
      { at: "doesn't", Rosie: { pose: 'gasp', expression: 'joyful' }, seagull: { facing: 'right' } },
    ],
    'e2-13': [
      {
        camera: { x: 250, y: 184, zoom: 2.6 },
        Maya: { pose: 'handOnChest', expression: 'sad' },
        Rosie: { pose: 'rest', expression: 'curious' },
      },
      {
        at: 'wanted',
        camera: { x: 380, y: 180, zoom: 1.5 },
        Maya: { pose: 'pointDown' },
        bubble: ['wrapped-gift', 'party-popper'],
      },
    ],
    'e2-14': [
      {
        camera: CAKE_SHOT,
        Rosie: { pose: 'shrug', expression: 'friendly' },
        Maya: { pose: 'rest', expression: 'worried' },
      },
      {
        at: 'have',
        Rosie: { pose: 'cheer', expression: 'joyful' },
        Maya: { expression: 'friendly' },
        seagull: { isDisgusted: false },
        bubble: ['ice-cream-cone'],
      },
    ],
    'e2-15': [
      {
        camera: 'wide',
        Angus: { pose: 'hold', prop: 'ice-cream-cone', expression: 'friendly' },
        Maya: { pose: 'hold', prop: 'ice-cream-cone' },
        Rosie: { pose: 'hold', prop: 'ice-cream-cone' },
        seagull: { x: 404, y: 165, prop: 'ice-cream-cone' },
      },
      {
        at: 'Happy',
        Angus: { pose: 'lift', expression: 'joyful' },
        Maya: { pose: 'lift', expression: 'joyful' },
        Rosie: { pose: 'cheer' },
        bubble: ['party-popper', 'red-heart'],
      },
    ],
  },
};

/** The Birthday Cake. */
export const EPISODE_2: Storyboard = { market, kitchen };
