import { Bedroom } from '@/scripts/film/sets/Bedroom';
import { Street } from '@/scripts/film/sets/Street';
import { Terrace } from '@/scripts/film/sets/Terrace';

import type { Scene, Storyboard } from './types';

const BEDROOM_SHOT = { x: 330, y: 184, zoom: 1.6 };
const STREET_LAMP_SHOT = { x: 440, y: 156, zoom: 1.45 };
const ON_STREET_LAMP = { x: 584, y: 111 };

const bedroom: Scene = {
  set: Bedroom,
  opening: {
    Maya: { x: 245, pose: 'hold', prop: 'envelope', expression: 'sad' },
    Rosie: { x: 540, facing: 'left', expression: 'curious' },
  },
  cuesByLineId: {
    'e4-01': [
      { Rosie: { x: 400 } },
      { at: 'You', camera: BEDROOM_SHOT, Rosie: { pose: 'explain', expression: 'worried' } },
    ],
    'e4-02': [
      { camera: 'Maya', Maya: { prop: 'page-facing-up', expression: 'worried' }, Rosie: { pose: 'rest' } },
      { at: 'offered', bubble: ['briefcase'] },
      { at: 'in London', bubble: ['briefcase', 'london'], Rosie: { expression: 'surprised' } },
    ],
    'e4-03': [
      { camera: { x: 450, y: 210, zoom: 2.7 }, Rosie: { pose: 'gasp' } },
      {
        at: 'When',
        camera: BEDROOM_SHOT,
        Rosie: { pose: 'shrug', expression: 'worried' },
        bubble: ['spiral-calendar', 'red-question-mark'],
      },
    ],
    'e4-04': [
      {
        camera: 'Maya',
        Maya: { pose: 'rest', prop: null },
        Rosie: { pose: 'rest' },
        bubble: ['crescent-moon'],
      },
      { at: 'My', Maya: { pose: 'explain' }, bubble: ['locomotive'] },
      { at: 'at seven', Rosie: { expression: 'sad' }, bubble: ['locomotive', 'seven-oclock'] },
    ],
    'e4-05': [
      {
        camera: { x: 325, y: 204, zoom: 2.1 },
        Rosie: { pose: 'offer', prop: 'family-drawing' },
        Maya: { pose: 'rest', expression: 'curious' },
      },
      { at: 'Please', Maya: { pose: 'handOnChest', expression: 'sad' } },
    ],
  },
};

const street: Scene = {
  set: Street,
  opening: {
    Rosie: { x: 70, expression: 'sly' },
    Angus: { x: 180, expression: 'worried' },
    Maya: { x: 345, facing: 'left', carriedItem: 'suitcase', expression: 'worried' },
    Ben: { x: 510, facing: 'left', expression: 'worried' },
    seagull: ON_STREET_LAMP,
  },
  cuesByLineId: {
    'e4-06': [
      { Angus: { pose: 'wave' } },
      {
        at: "We're",
        camera: 'Angus',
        Angus: { pose: 'handOnChest', expression: 'sad' },
        bubble: ['broken-heart'],
      },
    ],
    'e4-07': [
      {
        camera: STREET_LAMP_SHOT,
        Maya: { facing: 'right' },
        Ben: { pose: 'pointDown', expression: 'curious' },
        Angus: { pose: 'rest' },
        bubble: ['luggage', 'key'],
      },
      { at: "Where's", Ben: { pose: 'shrug' }, bubble: ['train-ticket', 'red-question-mark'] },
    ],
    'e4-08': [
      {
        camera: STREET_LAMP_SHOT,
        Maya: { pose: 'lift', prop: 'train-ticket', expression: 'friendly' },
        Ben: { pose: 'rest' },
      },
      { at: 'right', seagull: { x: 460, y: 204, isFlapping: true } },
      {
        at: 'Hey',
        Maya: { prop: null, pose: 'pointUp', expression: 'angry' },
        Ben: { pose: 'gasp', expression: 'surprised' },
        seagull: { x: 440, y: 105, prop: 'train-ticket' },
      },
      { at: 'back', seagull: { ...ON_STREET_LAMP, isFlapping: false } },
    ],
    'e4-09': [
      {
        camera: 'wide',
        Ben: { pose: 'cheer' },
        Maya: { pose: 'rest', expression: 'curious' },
        Angus: { expression: 'surprised' },
        bubble: ['woman-running-medium', 'alarm-clock'],
      },
      {
        at: 'to buy',
        camera: STREET_LAMP_SHOT,
        Ben: { pose: 'explain', expression: 'worried' },
        bubble: ['pound-banknote', 'train-ticket'],
      },
    ],
    'e4-10': [
      {
        camera: { x: 350, y: 190, zoom: 2.7 },
        Maya: { pose: 'hold', prop: 'family-drawing', expression: 'friendly' },
        Ben: { pose: 'rest' },
      },
      {
        at: 'I want',
        camera: 'wide',
        Maya: { expression: 'joyful' },
        bubble: ['house-with-garden', 'red-heart'],
      },
      {
        at: 'stay',
        Angus: { pose: 'cheer', expression: 'joyful' },
        Ben: { pose: 'cheer', expression: 'joyful' },
        Rosie: { pose: 'cheer', expression: 'joyful' },
      },
    ],
  },
};

const terrace: Scene = {
  set: Terrace,
  opening: {
    Angus: { x: 160 },
    Rosie: { x: 282 },
    Maya: { x: 400, facing: 'left' },
    Ben: { x: 520, facing: 'left' },
    seagull: { x: 612, y: 245, prop: 'train-ticket' },
  },
  cuesByLineId: {
    'e4-11': [
      { Angus: { pose: 'cheer', expression: 'joyful' }, bubble: ['party-popper'] },
      {
        at: 'Dinner',
        camera: { x: 240, y: 186, zoom: 1.4 },
        Angus: { pose: 'handOnChest', expression: 'friendly' },
        bubble: ['spaghetti', 'pound-banknote'],
      },
    ],
    'e4-12': [
      {
        camera: 'Ben',
        Ben: { pose: 'scratchHead', expression: 'curious' },
        Maya: { facing: 'right' },
        Angus: { pose: 'rest' },
      },
      {
        at: 'Why',
        Ben: { pose: 'think' },
        Rosie: { expression: 'embarrassed' },
        bubble: ['train-ticket', 'red-question-mark'],
      },
    ],
    'e4-13': [
      {
        camera: { x: 282, y: 184, zoom: 1.7 },
        Rosie: { pose: 'think', expression: 'sly' },
        Maya: { facing: 'left', expression: 'curious' },
        Ben: { pose: 'rest' },
      },
      { at: 'put', Rosie: { pose: 'hold', prop: 'honey-pot' }, bubble: ['honey-pot', 'train-ticket'] },
      { at: 'honey', Maya: { expression: 'surprised' }, Angus: { expression: 'surprised' } },
    ],
    'e4-14': [
      {
        camera: { x: 345, y: 196, zoom: 2.3 },
        Maya: { pose: 'handOnChest', expression: 'friendly' },
        Rosie: { pose: 'rest', prop: null, expression: 'joyful' },
        Angus: { expression: 'joyful' },
        Ben: { expression: 'joyful' },
      },
      {
        at: 'I finally',
        camera: { x: 345, y: 186, zoom: 1.3 },
        Maya: { expression: 'joyful' },
        bubble: ['house-with-garden', 'red-heart'],
      },
    ],
    'e4-15': [
      {
        camera: { x: 150, y: 170, zoom: 1.8 },
        setProgress: 1,
        Angus: { pose: 'think', expression: 'curious' },
        Rosie: { facing: 'left', expression: 'curious' },
      },
      {
        at: 'Oh no',
        camera: 'wide',
        Angus: { facing: 'left', pose: 'gasp', expression: 'surprised' },
        Rosie: { pose: 'shrug', expression: 'joyful' },
        seagull: { x: 580, y: 110, isFlapping: true },
      },
    ],
  },
};

/** The Ticket. */
export const EPISODE_4: Storyboard = { bedroom, street, terrace };
