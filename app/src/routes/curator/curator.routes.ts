import type { Routes } from '@angular/router';
import { afterPause } from '../../utils/after-pause';
import { AccountsPage } from './accounts/accounts-page';
import { CompaniesPage } from './companies/companies-page';
import { OverviewPage } from './overview/overview-page';
import { PricesPage } from './prices/prices-page';
import { QueuePage } from './queue/queue-page';
import { ReportsPage } from './reports/reports-page';
import { ReviewPage } from './review/review-page';
import { SheetPage } from './sheet/sheet-page';

export const routes: Routes = [
  { path: '', pathMatch: 'full', canActivate: [afterPause], component: QueuePage },
  { path: 'submissions/:id', component: ReviewPage },
  { path: 'sheet', component: SheetPage },
  { path: 'prices', component: PricesPage },
  { path: 'reports', component: ReportsPage },
  { path: 'companies', component: CompaniesPage },
  { path: 'accounts', component: AccountsPage },
  { path: 'overview', canActivate: [afterPause], component: OverviewPage },
];
