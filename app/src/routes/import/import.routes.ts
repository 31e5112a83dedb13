import type { Routes } from '@angular/router';
import { ImportPage } from './import-page';

export const routes: Routes = [{ path: '', component: ImportPage }];
