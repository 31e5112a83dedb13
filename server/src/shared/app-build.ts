import { extname, join } from 'node:path';

const isCompiled = extname(import.meta.filename) === '.js';

/** The built app. This module is in `dist/server/src/shared` when compiled, and in `server/src/shared` when not. */
export const APP_FOLDER = join(import.meta.dirname, '../../..', isCompiled ? 'app' : 'dist/app');
