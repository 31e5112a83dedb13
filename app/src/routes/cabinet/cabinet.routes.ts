import type { Routes } from '@angular/router';
import { CabinetPage } from './cabinet-page';

export const routes: Routes = [{ path: '', component: CabinetPage }];
