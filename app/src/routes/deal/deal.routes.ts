import type { Routes } from '@angular/router';
import { DealPage } from './deal-page';
import { MyDealsPage } from './my-deals-page';

export const routes: Routes = [
  { path: '', component: MyDealsPage },
  { path: ':id', component: DealPage },
];
