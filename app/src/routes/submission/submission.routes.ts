import type { Routes } from '@angular/router';
import { SubmissionFormPage } from './form/submission-form-page';
import { SubmissionStatusPage } from './status/submission-status-page';

export const routes: Routes = [
  { path: 'new', component: SubmissionFormPage },
  { path: ':id', component: SubmissionStatusPage },
  { path: ':id/edit', component: SubmissionFormPage },
];
