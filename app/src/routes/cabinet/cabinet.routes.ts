import type { Routes } from '@angular/router';
import { CabinetPage } from './cabinet-page';
import { ReportPage } from './report/report-page';

export const routes: Routes = [
  { path: '', component: CabinetPage },
  { path: 'report/:id', component: ReportPage },
];
