import '@angular/compiler';
import { ApplicationRef, createEnvironmentInjector, runInInjectionContext, type Provider } from '@angular/core';
import { createApplication } from '@angular/platform-browser';
import { onTestFinished } from 'vitest';

/**
 * An Angular application with no screen, for testing state. Import it first, in a file that begins with the
 * `@vitest-environment happy-dom` comment.
 */
export async function openApp(providers: Provider[]) {
  const app = await createApplication({ providers });
  const scope = createEnvironmentInjector([], app.injector);
  onTestFinished(() => app.destroy());
  return {
    make: <T>(create: () => T): T => runInInjectionContext(scope, create),
    /** Destroys what was made, as leaving a screen does. */
    leave: () => scope.destroy(),
    /** Runs the effects that are due, and whatever they resolve. */
    async flush() {
      app.injector.get(ApplicationRef).tick();
      await new Promise((resolve) => setTimeout(resolve));
    },
  };
}
