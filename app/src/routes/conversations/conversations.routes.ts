import type { Routes } from '@angular/router';
import { ConversationPage } from './conversation-page';
import { ConversationsPage } from './conversations-page';

export const routes: Routes = [
  { path: '', component: ConversationsPage },
  { path: 'about/:listingId', component: ConversationPage },
  { path: ':id', component: ConversationPage },
];
