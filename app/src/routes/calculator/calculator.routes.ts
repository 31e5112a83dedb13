import type { Routes } from '@angular/router';
import { CalculatorPage } from './calculator-page';

export const routes: Routes = [{ path: '', component: CalculatorPage }];
