import { nextTask } from './next-task';

/** Waits until the next frame is drawn, which a new task alone does not ensure. A hidden page draws none. */
export async function afterPaint(): Promise<void> {
  if (!document.hidden) await new Promise(requestAnimationFrame);
  await nextTask();
}
