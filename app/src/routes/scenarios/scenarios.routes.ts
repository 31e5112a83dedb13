import type { Routes } from '@angular/router';
import { ScenariosPage } from './scenarios-page';

export const routes: Routes = [{ path: '', component: ScenariosPage }];
