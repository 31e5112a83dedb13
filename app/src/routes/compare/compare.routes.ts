import type { Routes } from '@angular/router';
import { ComparePage } from './compare-page';

export const routes: Routes = [{ path: '', component: ComparePage }];
