import type { CanActivateFn } from '@angular/router';
import { afterPaint } from './after-paint';

/** For a screen that is slow to draw, so that it shares neither a task with loading its code nor a frame with a tap. */
export const afterPause: CanActivateFn = () => afterPaint().then(() => true);
