import type { Routes } from '@angular/router';
import { AgendaPage } from './agenda-page';
import { ChecklistPage } from './checklist-page';
import { HoursPage } from './hours-page';

export const routes: Routes = [
  { path: '', component: AgendaPage },
  { path: 'checklist/:listingId', component: ChecklistPage },
  { path: 'hours/:listingId', component: HoursPage },
];
