import type { Routes } from '@angular/router';
import { ListingPage } from './listing-page';

export const routes: Routes = [{ path: ':id', component: ListingPage }];
