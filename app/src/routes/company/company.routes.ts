import type { Routes } from '@angular/router';
import { afterStarting } from '../../services/first-screen';
import { CompanyPage } from './company-page';

export const routes: Routes = [{ path: '', canActivate: [afterStarting()], component: CompanyPage }];
