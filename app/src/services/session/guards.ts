import { inject } from '@angular/core';
import { Router, type CanActivateFn } from '@angular/router';
import { Session } from './session';

export const signedIn: CanActivateFn = (_, { url }) => {
  const session = inject(Session);
  return session.isReady() || inject(Router).createUrlTree([session.dueScreen()], { queryParams: { next: url } });
};

export const hasAccount: CanActivateFn = () => !!inject(Session).user() || inject(Router).parseUrl('/sign-in');

/** Only spares others a screen of refusals: the server decides who is a curator. */
export const curatorsOnly: CanActivateFn = () => inject(Session).isCurator() || inject(Router).parseUrl('/search');
