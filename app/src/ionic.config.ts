import { makeEnvironmentProviders, provideAppInitializer, type EnvironmentProviders } from '@angular/core';
import { AngularDelegate, ConfigToken, provideComponentInputBinding } from '@ionic/angular/common';
import { initialize, type IonicConfig } from '@ionic/core/components';

/** `provideIonicAngular` without its modal and popover controllers, which would put 80 kB before the first screen. */
export function provideIonic(): EnvironmentProviders {
  const config: IonicConfig & { useSetInputAPI: boolean } = {
    useSetInputAPI: true,
    animated: !matchMedia('(prefers-reduced-motion: reduce)').matches,
    // These two help only Ionic's own inputs, which the app does not use.
    scrollAssist: false,
    scrollPadding: false,
  };
  return makeEnvironmentProviders([
    { provide: ConfigToken, useValue: config },
    provideAppInitializer(() => {
      document.documentElement.classList.add('ion-ce');
      initialize(config);
    }),
    provideComponentInputBinding(),
    AngularDelegate,
  ]);
}
