import type { Routes } from '@angular/router';
import { LeasePage } from './lease-page';
import { PremisesPage } from './premises-page';

export const routes: Routes = [
  { path: '', component: PremisesPage },
  { path: ':id', component: LeasePage },
];
