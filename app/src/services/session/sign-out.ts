import { inject, Injectable } from '@angular/core';
import { firstValueFrom } from 'rxjs';
import { accountsApi } from '#shared/accounts/accounts-api';
import { Api } from '../api/api';
import { asFailure } from '../api/api-failure';
import { Session } from './session';

@Injectable({ providedIn: 'root' })
export class SignOut {
  private readonly api = inject(Api);
  private readonly session = inject(Session);

  /** The device forgets the user even when the server cannot be told. */
  async signOut(): Promise<void> {
    await firstValueFrom(this.api.call(accountsApi.signOut)).catch(asFailure);
    await this.forgetDevice();
  }

  /** Starts the app afresh, since the screens that Ionic keeps alive hold private data too. */
  async forgetDevice(): Promise<void> {
    await this.session.erase();
    location.replace('/search');
  }
}
