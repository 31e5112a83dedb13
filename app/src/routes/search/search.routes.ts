import type { Routes } from '@angular/router';
import { DeviceLocation } from '../../services/device/device-location';
import { afterStarting } from '../../services/first-screen';
import { SearchPage } from './search-page';
import { startsWithUsualSearch } from './usual-search';

export const routes: Routes = [
  { path: '', canActivate: [startsWithUsualSearch, afterStarting(DeviceLocation)], component: SearchPage },
];
