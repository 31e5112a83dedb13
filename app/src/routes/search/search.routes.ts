import type { Routes } from '@angular/router';
import { SearchPage } from './search-page';
import { startsWithUsualSearch } from './usual-search';

export const routes: Routes = [{ path: '', canActivate: [startsWithUsualSearch], component: SearchPage }];
