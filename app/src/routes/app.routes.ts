import type { Routes } from '@angular/router';
import { curatorsOnly, hasAccount, signedIn } from '../services/session/guards';
import { Tabs } from './frame/tabs';

/** Fetched ahead of use, so that the screen opens when the network has gone. */
const preloaded = { preload: true };

// prettier-ignore
export const appRoutes: Routes = [
  { path: '', pathMatch: 'full', redirectTo: 'search' },
  {
    path: '',
    component: Tabs,
    children: [
      { path: 'search', loadChildren: async () => (await import('./search/search.routes')).routes },
      { path: 'favourites', data: preloaded, loadChildren: async () => (await import('./favourites/favourites.routes')).routes },
      { path: 'inbox', data: preloaded, loadChildren: async () => (await import('./inbox/inbox.routes')).routes },
      { path: 'account', data: preloaded, loadChildren: async () => (await import('./account/account.routes')).routes },
      {
        path: 'curator',
        canActivate: [signedIn, curatorsOnly],
        children: [
          { path: '', loadChildren: async () => (await import('./curator/curator.routes')).routes },
          { path: '', loadChildren: async () => (await import('./curator-deals/curator-deals.routes')).routes },
        ],
      },
    ],
  },
  { path: 'listings', data: preloaded, loadChildren: async () => (await import('./listing/listing.routes')).routes },
  { path: 'buildings', data: preloaded, loadChildren: async () => (await import('./building/building.routes')).routes },
  { path: 'calculator', data: preloaded, loadChildren: async () => (await import('./calculator/calculator.routes')).routes },
  { path: 'compare', data: preloaded, loadChildren: async () => (await import('./compare/compare.routes')).routes },
  { path: 'companies/:id', loadChildren: async () => (await import('./company/company.routes')).routes },
  { path: 'team', canActivate: [signedIn], loadComponent: async () => (await import('./team/team-page')).TeamPage },
  { path: 'invitations/:id', canActivate: [signedIn], loadComponent: async () => (await import('./team/invitation-page')).InvitationPage },
  { path: 'privacy', loadChildren: async () => (await import('./privacy/privacy.routes')).routes },
  { path: 'help', loadComponent: async () => (await import('./help/help-page')).HelpPage },
  { path: 'submissions', canActivate: [signedIn], data: preloaded, loadChildren: async () => (await import('./submission/submission.routes')).routes },
  { path: 'deals', canActivate: [signedIn], loadChildren: async () => (await import('./deal/deal.routes')).routes },
  { path: 'conversations', canActivate: [signedIn], loadChildren: async () => (await import('./conversations/conversations.routes')).routes },
  { path: 'agenda', canActivate: [signedIn], data: preloaded, loadChildren: async () => (await import('./agenda/agenda.routes')).routes },
  { path: 'premises', canActivate: [signedIn], loadChildren: async () => (await import('./premises/premises.routes')).routes },
  { path: 'scenarios', canActivate: [signedIn], loadChildren: async () => (await import('./scenarios/scenarios.routes')).routes },
  { path: 'saved-searches', canActivate: [signedIn], loadChildren: async () => (await import('./saved-searches/saved-searches.routes')).routes },
  { path: 'shortlists', canActivate: [signedIn], loadChildren: async () => (await import('./shortlists/shortlists.routes')).routes },
  { path: 'shared-shortlists', loadChildren: async () => (await import('./shortlists/shared.routes')).routes },
  { path: 'import', canActivate: [signedIn], loadChildren: async () => (await import('./import/import.routes')).routes },
  { path: 'feeds', canActivate: [signedIn], loadChildren: async () => (await import('./feeds/feeds.routes')).routes },
  { path: 'cabinet', canActivate: [signedIn], loadChildren: async () => (await import('./cabinet/cabinet.routes')).routes },
  { path: 'sign-in', data: preloaded, loadComponent: async () => (await import('./sign-in/sign-in-page')).SignInPage },
  { path: 'profile-setup', canActivate: [hasAccount], loadComponent: async () => (await import('./sign-in/profile-setup-page')).ProfileSetupPage },
  { path: '**', loadComponent: async () => (await import('./not-found/not-found-page')).NotFoundPage },
];
