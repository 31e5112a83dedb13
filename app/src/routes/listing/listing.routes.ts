import type { Routes } from '@angular/router';
import { ListingPage } from './listing-page';

export const routes: Routes = [
  { path: ':id', component: ListingPage },
  { path: ':id/print', loadComponent: async () => (await import('./listing-print-page')).ListingPrintPage },
];
