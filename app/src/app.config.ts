import { provideHttpClient, withInterceptors, withXhr } from '@angular/common/http';
import {
  inject,
  isDevMode,
  provideAppInitializer,
  provideBrowserGlobalErrorListeners,
  type ApplicationConfig,
} from '@angular/core';
import { provideRouter, RouteReuseStrategy, withComponentInputBinding, withPreloading } from '@angular/router';
import { provideServiceWorker } from '@angular/service-worker';
import { IonicRouteStrategy } from '@ionic/angular/ionic-route-strategy';
import { provideIonic } from './ionic.config';
import { appRoutes } from './routes/app.routes';
import { interceptors } from './services/api/interceptors';
import { Connectivity } from './services/device/connectivity';
import { DeviceSettings } from './services/device/device-settings';
import { isNative } from './services/device/is-native';
import { Favourites } from './services/favourites';
import { IdlePreloading } from './services/idle-preloading';
import { PhotoCache } from './services/photos/photo-cache';
import { Session } from './services/session/session';
import { Site } from './services/site';
import { OnlineStatus } from './shared/layout/online-status';
import { FavouriteMarks } from './shared/listings/favourite-marks';
import { MapSettings } from './shared/map/map-settings';
import { PhotoSource } from './shared/photos/photo-source';

export const appConfig: ApplicationConfig = {
  providers: [
    provideBrowserGlobalErrorListeners(),
    provideIonic(),
    provideRouter(appRoutes, withComponentInputBinding(), withPreloading(IdlePreloading)),
    // Only XMLHttpRequest reports the progress of an upload.
    provideHttpClient(withXhr(), withInterceptors(interceptors)),
    provideAppInitializer(() => Promise.all([inject(DeviceSettings).restore(), inject(Session).restore()])),
    provideServiceWorker('ngsw-worker.js', {
      enabled: !isDevMode() && !isNative,
      registrationStrategy: 'registerWithDelay:3000',
    }),
    { provide: RouteReuseStrategy, useClass: IonicRouteStrategy },
    { provide: OnlineStatus, useExisting: Connectivity },
    { provide: FavouriteMarks, useExisting: Favourites },
    { provide: MapSettings, useExisting: Site },
    { provide: PhotoSource, useExisting: PhotoCache },
  ],
};
