import { setTimeout as pause } from 'node:timers/promises';
import type { BrowserContext } from '@playwright/test';
import { wrapLocatorMethods, type Method } from './locator-methods.ts';

/**
 * A race that a busy machine loses once in fifty runs is lost here in most. `JITTER=app` holds back requests, replies
 * and lazy code at random, and `JITTER=test` holds back the test's own steps.
 */
const SLOWED = process.env['JITTER'];
const STEPS = ['_expect', 'check', 'click', 'fill', 'press'];
const LONGEST_LAG_MS = 900;

/** Mostly short, so that a run stays quick and replies overtake each other. */
const randomLag = () => Math.random() ** 3 * LONGEST_LAG_MS;

function lagRequests(longestMs: number) {
  // Taken now, before a test replaces the page's clock.
  const later = setTimeout.bind(window);
  const lagging = (work: () => void) => later(work, Math.random() ** 3 * longestMs);
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null) {
      lagging(() => this.readyState === XMLHttpRequest.OPENED && super.send(body));
    }

    override addEventListener(type: string, listener: EventListener) {
      super.addEventListener(type, type === 'load' ? (event) => lagging(() => listener(event)) : listener);
    }
  };
}

function hesitant(step: Method): Method {
  return async function (...args) {
    await pause(randomLag());
    return step.apply(this, args);
  };
}

export async function addJitter(device: BrowserContext): Promise<void> {
  if (SLOWED === 'test') device.once('page', (page) => wrapLocatorMethods(page, STEPS, hesitant));
  if (SLOWED !== 'app') return;
  await device.addInitScript(lagRequests, LONGEST_LAG_MS);
}

export async function lagOfCode(): Promise<void> {
  if (SLOWED === 'app') await pause(randomLag() / 3);
}
