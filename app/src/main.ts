import { bootstrapApplication } from '@angular/platform-browser';
import * as z from 'zod';
import { formatMoney } from '#shared/language/numbers';
import { appConfig } from './app.config';
import { App } from './routes/frame/app';
import { nextTask } from './utils/next-task';

// The content security policy forbids the eval that zod would otherwise try.
z.config({ jitless: true });

/** The router would run all the chunks that the page has preloaded in one task. It still reports any that fails. */
async function runPreloadedChunks(): Promise<void> {
  const links = document.querySelectorAll<HTMLLinkElement>('link[rel=modulepreload]');
  for (const { href } of links) await import(/* @vite-ignore */ href).catch(() => undefined);
}

/** In short tasks, so that a slow phone answers touches meanwhile. */
async function start(): Promise<void> {
  await nextTask();
  // The first use of `Intl` loads its locale data, which takes as long as drawing a screen.
  formatMoney(0);
  await runPreloadedChunks();
  await nextTask();
  await bootstrapApplication(App, appConfig);
}

void start();
