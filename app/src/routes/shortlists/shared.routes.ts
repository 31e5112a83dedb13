import type { Routes } from '@angular/router';
import { afterStarting } from '../../services/first-screen';
import { SharedPage } from './shared-page';

/** Apart from the members' screens, whose code a link does not need. */
export const routes: Routes = [
  { path: ':key', canActivate: [afterStarting()], component: SharedPage },
  { path: ':key/print', loadComponent: async () => (await import('./presentation-page')).PresentationPage },
];
