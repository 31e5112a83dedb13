import type { Routes } from '@angular/router';
import { AgendaPage } from './agenda-page';
import { CuratorDealsPage } from './curator-deals-page';

export const routes: Routes = [
  { path: 'deals', component: CuratorDealsPage },
  { path: 'agenda', component: AgendaPage },
];
