import type { Routes } from '@angular/router';
import { signedIn } from '../../services/session/guards';
import { afterPause } from '../../utils/after-pause';
import { BuildingPage } from './building-page';
import { MyBuildingsPage } from './my-buildings-page';

export const routes: Routes = [
  { path: '', pathMatch: 'full', canActivate: [signedIn], component: MyBuildingsPage },
  { path: ':id', canActivate: [afterPause], component: BuildingPage },
];
