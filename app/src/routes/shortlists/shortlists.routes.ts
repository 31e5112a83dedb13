import type { Type } from '@angular/core';
import type { Routes } from '@angular/router';
import { afterPause } from '../../utils/after-pause';
import { ShortlistPage } from './list/shortlist-page';
import { SharedPage } from './shared-page';
import { ShortlistsPage } from './shortlists-page';

const presentation = async (): Promise<Type<unknown>> => (await import('./presentation-page')).PresentationPage;

export const routes: Routes = [
  { path: '', component: ShortlistsPage },
  { path: ':id', component: ShortlistPage },
  { path: ':id/print', loadComponent: presentation },
];

export const sharedRoutes: Routes = [
  { path: ':key', canActivate: [afterPause], component: SharedPage },
  { path: ':key/print', loadComponent: presentation },
];
