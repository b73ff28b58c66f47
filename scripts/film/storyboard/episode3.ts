import { Beach } from '@/scripts/film/sets/Beach';
import { Harbour } from '@/scripts/film/sets/Harbour';
import { OpenSea } from '@/scripts/film/sets/OpenSea';

import type { Scene, Storyboard } from './types';

const harbour: Scene = {
  set: Harbour,
  opening: {
    Maya: { x: 130 },
    Ben: { x: 295 },
    Angus: { x: 465, facing: 'left' },
    seagull: { x: 601, y: 253 },
  },
  cuesByLineId: {
    'e3-01': [
      { Angus: { pose: 'cheer', expression: 'joyful' } },
      {
        at: "Let's",
        camera: 'Angus',
        Angus: { pose: 'hold', prop: 'fishing-rod', expression: 'friendly' },
        bubble: ['fish'],
      },
    ],
    'e3-02': [
      { camera: 'wide', setProgress: 0.7, Maya: { pose: 'think', expression: 'worried' } },
      {
        at: 'Those',
        Maya: { pose: 'pointUp' },
        Ben: { expression: 'worried' },
        bubble: ['cloud-with-lightning-and-rain'],
      },
    ],
    'e3-03': [
      {
        camera: { x: 430, y: 140, zoom: 1.35 },
        setProgress: 1,
        Angus: { pose: 'handOnChest', prop: null, expression: 'sly' },
        Maya: { pose: 'rest' },
      },
      { at: 'never', Angus: { pose: 'handsOnHips', expression: 'joyful' }, bubble: ['sun'] },
    ],
    'e3-04': [
      { camera: 'Ben', Ben: { pose: 'hold', prop: 'closed-umbrella', expression: 'curious' } },
      {
        at: 'just',
        Ben: { pose: 'pointUp', prop: null, carriedItem: 'umbrella', expression: 'sly' },
        Angus: { expression: 'annoyed' },
      },
    ],
    'e3-05': [
      {
        camera: 'wide',
        Angus: { x: 530, facing: 'right', pose: 'rest', expression: 'friendly' },
        Ben: { x: 420, pose: 'rest', expression: 'friendly' },
        Maya: { pose: 'wave', expression: 'surprised' },
      },
      {
        at: "I've",
        Maya: { x: 200, pose: 'hold', prop: 'basket', expression: 'friendly' },
        bubble: ['sandwich', 'red-apple'],
        seagull: { x: 570, y: 100, isFlapping: true },
      },
    ],
  },
};

const sea: Scene = {
  set: OpenSea,
  opening: {
    Ben: { x: 185, facing: 'left', carriedItem: 'umbrella', prop: 'rod-with-boot', expression: 'annoyed' },
    Maya: { x: 335, pose: 'shiver', expression: 'worried' },
    Angus: { x: 485, facing: 'left', expression: 'embarrassed' },
    seagull: { x: 740, y: 40, isFlapping: true },
  },
  cuesByLineId: {
    'e3-06': [
      { at: 'been', bubble: ['hourglass-done'] },
      { at: 'and', camera: { x: 130, y: 176, zoom: 1.7 }, Ben: { pose: 'hold' }, bubble: [] },
    ],
    'e3-07': [
      {
        camera: 'Maya',
        Ben: { facing: 'right', pose: 'rest', prop: null },
        bubble: ['cold-face', 'sweat-droplets'],
      },
      { at: 'Can', bubble: ['house-with-garden'] },
    ],
    'e3-08': [
      { camera: 'Angus', Angus: { pose: 'hold', prop: 'world-map' } },
      { at: 'I think', Angus: { expression: 'worried' }, bubble: ['compass', 'red-question-mark'] },
      {
        at: 'lost',
        camera: 'wide',
        Maya: { pose: 'gasp', expression: 'surprised' },
        Ben: { expression: 'surprised' },
      },
    ],
    'e3-09': [
      {
        camera: 'Ben',
        Ben: { pose: 'hold', prop: 'discharged-phone', expression: 'worried' },
        Maya: { facing: 'left', pose: 'shiver', expression: 'worried' },
        Angus: { pose: 'rest', prop: null },
      },
      { at: 'My', bubble: ['low-battery'] },
    ],
    'e3-10': [
      {
        camera: 'Maya',
        Maya: { pose: 'pointUp', expression: 'friendly' },
        Ben: { pose: 'rest', prop: null },
        bubble: ['light-bulb'],
      },
      {
        at: 'Pass',
        Maya: { pose: 'offer', expression: 'sly' },
        Ben: { expression: 'curious' },
        bubble: ['sandwich'],
      },
    ],
    'e3-11': [
      {
        camera: { x: 255, y: 180, zoom: 2.1 },
        Ben: { pose: 'hold', prop: 'sandwich', expression: 'angry' },
        Maya: { pose: 'handsOnHips' },
      },
      { at: 'about', camera: 'Ben', bubble: ['fork-and-knife-with-plate', 'red-question-mark'] },
    ],
    'e3-12': [
      {
        camera: 'Maya',
        Maya: { facing: 'right', pose: 'lift', prop: 'sandwich', expression: 'friendly' },
        Ben: { pose: 'rest', prop: null, expression: 'curious' },
      },
      {
        at: 'Look',
        camera: 'wide',
        seagull: { x: 450, y: 125 },
        Maya: { expression: 'joyful' },
        Angus: { expression: 'surprised' },
      },
    ],
    'e3-13': [
      {
        camera: { x: 440, y: 160, zoom: 1.6 },
        setProgress: 1,
        Maya: { pose: 'rest', prop: null },
        Angus: { facing: 'right', expression: 'friendly' },
        seagull: { facing: 'right', prop: 'sandwich', x: 420 },
      },
      { at: 'knows', bubble: ['house-with-garden'] },
      {
        at: 'Follow',
        camera: 'wide',
        Angus: { pose: 'pointUp' },
        Maya: { pose: 'cheer' },
        Ben: { expression: 'joyful' },
        seagull: { x: 545, y: 100 },
        bubble: [],
      },
    ],
  },
};

const beach: Scene = {
  set: Beach,
  opening: {
    Ben: { x: 115, carriedItem: 'umbrella' },
    Maya: { x: 225, pose: 'shiver' },
    Angus: { x: 345 },
    Rosie: { x: 620, facing: 'left' },
    seagull: { x: 30, y: 340, facing: 'right', prop: 'sandwich' },
  },
  cuesByLineId: {
    'e3-14': [
      { Rosie: { x: 480, pose: 'wave', expression: 'surprised' } },
      {
        at: 'so worried',
        camera: { x: 440, y: 200, zoom: 2 },
        Rosie: { pose: 'handOnChest', expression: 'worried' },
      },
    ],
    'e3-15': [
      {
        camera: { x: 460, y: 176, zoom: 1.7 },
        Angus: { pose: 'handsOnHips', expression: 'joyful' },
        Rosie: { pose: 'rest', expression: 'friendly' },
      },
      {
        at: 'only',
        camera: 'wide',
        Angus: { pose: 'shrug', expression: 'embarrassed' },
        Maya: { expression: 'annoyed' },
        Ben: { pose: 'handsOnHips', expression: 'annoyed' },
        bubble: ['pinching-hand', 'cloud-with-rain'],
      },
    ],
  },
};

/** A Little Rain. */
export const EPISODE_3: Storyboard = { harbour, sea, beach };
