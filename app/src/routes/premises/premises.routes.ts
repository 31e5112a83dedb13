import type { Routes } from '@angular/router';
import { afterPause } from '../../utils/after-pause';
import { LeasePage } from './lease-page';
import { PremisesPage } from './premises-page';

export const routes: Routes = [
  { path: '', component: PremisesPage },
  { path: ':id', canActivate: [afterPause], component: LeasePage },
];
