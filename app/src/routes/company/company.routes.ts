import type { Routes } from '@angular/router';
import { afterPause } from '../../utils/after-pause';
import { CompanyPage } from './company-page';

export const routes: Routes = [{ path: '', canActivate: [afterPause], component: CompanyPage }];
