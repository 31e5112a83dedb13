import type { Entry } from '../sense.ts';
import { CLASSES } from './classes.ts';
import { OKRUG_WORDS } from './districts.ts';
import { BOUNDS, SUBJECTS, UNITS } from './measures.ts';
import { NUMERALS } from './numerals.ts';
import { MARKERS } from './places.ts';
import { BUSINESSES, DEALS, FEATURE_WORDS, FLOORS, ORDERS, STATES, TYPES } from './premises.ts';
import { SMALL_WORDS } from './small-words.ts';

export const VOCABULARY: Entry[] = [
  ...[DEALS, TYPES, BUSINESSES, FEATURE_WORDS, FLOORS, STATES, CLASSES, ORDERS, OKRUG_WORDS],
  ...[NUMERALS, UNITS, SUBJECTS, BOUNDS, MARKERS, SMALL_WORDS],
].flat();
