import type { Routes } from '@angular/router';
import { afterStarting } from '../../services/first-screen';
import { LiveUpdates } from '../../services/live-updates';
import { ListingPage } from './listing-page';

export const routes: Routes = [
  { path: ':id', canActivate: [afterStarting(LiveUpdates)], component: ListingPage },
  { path: ':id/print', loadComponent: async () => (await import('./listing-print-page')).ListingPrintPage },
];
