import type { Routes } from '@angular/router';
import { signedIn } from '../../services/session/guards';
import { InboxPage } from './inbox-page';
import { SettingsPage } from './settings/settings-page';
import { UnsubscribePage } from './unsubscribe-page';

export const routes: Routes = [
  { path: '', component: InboxPage },
  { path: 'settings', canActivate: [signedIn], component: SettingsPage },
  { path: 'unsubscribe/:key', component: UnsubscribePage },
];
