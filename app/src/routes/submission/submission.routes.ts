import type { Route, Routes } from '@angular/router';
import { randomId } from '../../utils/random-id';
import { SubmissionFormPage } from './form/submission-form-page';
import { SubmissionStatusPage } from './status/submission-status-page';

const buildingForm: Route['loadComponent'] = async () =>
  (await import('./buildings/building-form-page')).BuildingFormPage;

export const routes: Routes = [
  // Each visit starts a draft of its own, and the address brings that one back after a reload.
  { path: 'new', pathMatch: 'full', redirectTo: () => `new/${randomId()}` },
  { path: 'new/:draftId', component: SubmissionFormPage },
  { path: 'buildings/new', loadComponent: buildingForm },
  { path: 'buildings/:id/edit', loadComponent: buildingForm },
  { path: 'buildings/:id/unit', loadComponent: async () => (await import('./buildings/unit-form-page')).UnitFormPage },
  { path: ':id', component: SubmissionStatusPage },
  { path: ':id/edit', component: SubmissionFormPage },
];
