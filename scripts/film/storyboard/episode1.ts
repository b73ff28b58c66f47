import { Cafe } from '@/scripts/film/sets/Cafe';
import { Station } from '@/scripts/film/sets/Station';

import type { Scene, Storyboard } from './types';

const ON_STATION_SIGN = { x: 548, y: 127 };

const station: Scene = {
  set: Station,
  opening: {
    Maya: { x: 110, carriedItem: 'suitcase', expression: 'curious' },
    Ben: { x: 400, facing: 'left' },
    seagull: ON_STATION_SIGN,
  },
  cuesByLineId: {
    'e1-01': [
      { Maya: { x: 240 }, setProgress: 1 },
      { at: 'Excuse', Maya: { pose: 'wave' } },
      { at: 'this', Maya: { pose: 'point' } },
    ],
    'e1-02': [
      { camera: { x: 400, y: 170, zoom: 1.4 }, Maya: { pose: 'rest', expression: 'friendly' } },
      { at: 'Welcome', Ben: { pose: 'cheer', expression: 'joyful' } },
      { at: "I'm", Ben: { pose: 'handOnChest', expression: 'friendly' } },
    ],
    'e1-03': [
      {
        camera: { x: 320, y: 220, zoom: 1.3 },
        Maya: { pose: 'offer', expression: 'joyful' },
        Ben: { pose: 'offer' },
      },
      {
        at: 'My name',
        camera: 'Maya',
        Maya: { pose: 'handOnChest', expression: 'friendly' },
        Ben: { pose: 'rest' },
      },
    ],
    'e1-04': [
      {
        camera: { x: 300, y: 230, zoom: 1.45 },
        Maya: { pose: 'rest', expression: 'embarrassed' },
        Ben: { pose: 'pointDown', expression: 'curious' },
      },
      {
        at: 'Can I',
        camera: 'Ben',
        Ben: { pose: 'offer', expression: 'friendly' },
        bubble: ['luggage', 'flexed-biceps'],
      },
    ],
    'e1-05': [
      {
        camera: 'wide',
        Maya: { carriedItem: null, expression: 'joyful' },
        Ben: { carriedItem: 'suitcase', pose: 'rest', expression: 'disgusted' },
      },
      {
        at: 'looking',
        camera: 'Maya',
        Maya: { pose: 'hold', prop: 'world-map', expression: 'curious' },
        Ben: { expression: 'embarrassed' },
        bubble: ['hot-beverage', 'croissant'],
      },
    ],
    'e1-06': [
      {
        camera: 'Ben',
        Maya: { pose: 'rest', prop: null, expression: 'friendly' },
        Ben: { pose: 'point', expression: 'friendly' },
      },
      { at: 'Go', bubble: ['straight-on-sign'] },
      { at: 'turn', bubble: ['left-turn-sign'] },
      { at: 'the beach', bubble: ['left-turn-sign', 'beach-with-umbrella'] },
    ],
    'e1-07': [
      {
        camera: 'wide',
        Maya: { pose: 'hold', prop: 'sandwich' },
        Ben: { pose: 'rest' },
        seagull: { x: 350, y: 258, isFlapping: true },
      },
      {
        at: '! That',
        Maya: { prop: null, pose: 'gasp', expression: 'surprised' },
        Ben: { expression: 'surprised' },
        seagull: { x: 320, y: 100, prop: 'sandwich' },
      },
      {
        at: 'has taken',
        Maya: { pose: 'pointUp', expression: 'angry' },
        seagull: { ...ON_STATION_SIGN, facing: 'right', isFlapping: false },
      },
    ],
    'e1-08': [
      {
        camera: { x: 480, y: 152, zoom: 1.85 },
        Ben: { facing: 'right', pose: 'pointUp', expression: 'friendly' },
        Maya: { pose: 'handsOnHips', expression: 'annoyed' },
        seagull: { facing: 'left' },
      },
      {
        at: 'way',
        camera: 'wide',
        Ben: { facing: 'left', pose: 'wave', expression: 'joyful' },
        seagull: { y: 112, isFlapping: true },
      },
    ],
  },
};

const cafe: Scene = {
  set: Cafe,
  opening: {
    Maya: { x: 40 },
    Angus: { x: 478, facing: 'left' },
    Rosie: { x: 335, facing: 'left' },
    seagull: { x: 78, y: 192, facing: 'right' },
  },
  cuesByLineId: {
    'e1-09': [
      { Maya: { x: 200 }, Angus: { pose: 'wave', expression: 'joyful' } },
      {
        at: 'What',
        camera: 'Angus',
        Angus: { pose: 'explain', expression: 'friendly' },
        bubble: ['hot-beverage', 'cupcake', 'red-question-mark'],
      },
    ],
    'e1-10': [
      { camera: 'Maya', Maya: { pose: 'pointUp' }, Angus: { pose: 'rest' }, bubble: ['cup-of-tea'] },
      { at: 'And', Maya: { pose: 'scratchHead', expression: 'embarrassed' }, bubble: ['woman-cook-medium'] },
      { at: 'if you', camera: 'wide', Angus: { pose: 'hold', prop: 'cup-of-tea', expression: 'surprised' } },
    ],
    'e1-11': [
      {
        camera: 'Angus',
        Angus: { pose: 'think', prop: null, expression: 'curious' },
        Maya: { pose: 'hold', prop: 'cup-of-tea' },
        Rosie: { facing: 'right' },
      },
      { at: 'Can', Angus: { pose: 'explain' }, bubble: ['cooking', 'red-question-mark'] },
    ],
    'e1-12': [
      { camera: 'Maya', Rosie: { facing: 'left' }, Angus: { pose: 'rest' } },
      { at: 'usually', bubble: ['burnt-toast'] },
      { at: 'toast', Rosie: { expression: 'joyful' } },
    ],
    'e1-13': [
      { camera: { x: 338, y: 186, zoom: 1.6 }, Rosie: { pose: 'explain', expression: 'friendly' } },
      {
        at: 'Grandpa',
        Rosie: { facing: 'right', pose: 'point', expression: 'sly' },
        bubble: ['burning-soup'],
      },
      { at: 'burns', Angus: { expression: 'surprised' }, Maya: { expression: 'joyful' } },
    ],
    'e1-14': [
      { camera: 'Angus', Angus: { pose: 'pointUp', expression: 'annoyed' }, Rosie: { pose: 'handsOnHips' } },
      { at: 'happened', bubble: ['burning-soup'] },
      {
        at: 'Maybe',
        Angus: { pose: 'scratchHead', expression: 'embarrassed' },
        bubble: ['burning-soup', 'burning-soup'],
      },
    ],
    'e1-15': [
      {
        camera: { x: 338, y: 186, zoom: 1.6 },
        Rosie: { pose: 'handOnChest', expression: 'joyful' },
        Angus: { pose: 'rest', expression: 'friendly' },
        bubble: ['red-heart'],
      },
      {
        at: 'Can',
        Rosie: { pose: 'shrug', expression: 'friendly' },
        bubble: ['woman-cook-medium', 'sunrise'],
      },
      { at: '?', camera: 'wide', Rosie: { pose: 'cheer' }, Angus: { pose: 'cheer', expression: 'joyful' } },
    ],
  },
};

/** Welcome to Gull Bay. */
export const EPISODE_1: Storyboard = { station, cafe };
