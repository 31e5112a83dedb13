import type { Routes } from '@angular/router';
import { afterStarting } from '../../services/first-screen';
import { signedIn } from '../../services/session/guards';
import { BuildingPage } from './building-page';
import { MyBuildingsPage } from './my-buildings-page';

export const routes: Routes = [
  { path: '', pathMatch: 'full', canActivate: [signedIn], component: MyBuildingsPage },
  { path: ':id', canActivate: [afterStarting()], component: BuildingPage },
];
