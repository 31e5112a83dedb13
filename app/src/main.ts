import { bootstrapApplication } from '@angular/platform-browser';
import * as z from 'zod';
import { appConfig } from './app.config';
import { App } from './routes/frame/app';
import { nextTask } from './utils/next-task';

// The content security policy forbids the eval that zod would otherwise try.
z.config({ jitless: true });

void nextTask().then(() => bootstrapApplication(App, appConfig));
