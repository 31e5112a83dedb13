import type { Routes } from '@angular/router';
import { FavouritesPage } from './favourites-page';

export const routes: Routes = [{ path: '', component: FavouritesPage }];
