import type { Routes } from '@angular/router';
import { FeedPage } from './feed-page';
import { FeedsPage } from './feeds-page';

export const routes: Routes = [
  { path: '', component: FeedsPage },
  { path: ':id', component: FeedPage },
];
