import { computed, type Signal } from '@angular/core';
import { injectRenderSteps } from '../../utils/render-steps';

const CARDS_PER_STEP = 2;
const LAST_STEP = 9;

/** The first cards of a grid come a few at a time, since a page of them holds up a slow phone for half a second. */
export function injectGradualCards<T>(all: () => readonly T[]): {
  drawn: Signal<readonly T[]>;
  isWhole: Signal<boolean>;
} {
  const step = injectRenderSteps(LAST_STEP);
  const drawn = computed(() => (step() < LAST_STEP ? all().slice(0, (step() + 1) * CARDS_PER_STEP) : all()));
  return { drawn, isWhole: computed(() => drawn().length === all().length) };
}
