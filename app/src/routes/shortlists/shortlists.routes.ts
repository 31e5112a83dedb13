import type { Routes } from '@angular/router';
import { ShortlistPage } from './list/shortlist-page';
import { ShortlistsPage } from './shortlists-page';

export const routes: Routes = [
  { path: '', component: ShortlistsPage },
  { path: ':id', component: ShortlistPage },
  { path: ':id/print', loadComponent: async () => (await import('./presentation-page')).PresentationPage },
];
