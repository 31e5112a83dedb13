import type { Routes } from '@angular/router';
import { SavedSearchesPage } from './saved-searches-page';

export const routes: Routes = [{ path: '', component: SavedSearchesPage }];
