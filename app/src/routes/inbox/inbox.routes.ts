import type { Routes } from '@angular/router';
import { signedIn } from '../../services/session/guards';
import { InboxPage } from './inbox-page';
import { MailSettingsPage } from './mail-settings-page';
import { UnsubscribePage } from './unsubscribe-page';

export const routes: Routes = [
  { path: '', component: InboxPage },
  { path: 'settings', canActivate: [signedIn], component: MailSettingsPage },
  { path: 'unsubscribe/:key', component: UnsubscribePage },
];
