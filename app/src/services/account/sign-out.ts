import { inject, Injectable } from '@angular/core';
import { firstValueFrom } from 'rxjs';
import { accountsApi } from '#shared/accounts/accounts-api';
import { Api } from '../api/api';
import { asFailure } from '../api/api-failure';
import { Settings } from '../device/settings';
import { Pushes } from '../push/pushes';
import { Session } from '../session/session';

const FAREWELL = 'farewell';

@Injectable({ providedIn: 'root' })
export class SignOut {
  private readonly api = inject(Api);
  private readonly pushes = inject(Pushes);
  private readonly session = inject(Session);
  private readonly settings = inject(Settings);

  /** The device forgets the user even when the server cannot be told. */
  async signOut(): Promise<void> {
    await firstValueFrom(this.api.call(accountsApi.signOut)).catch(asFailure);
    await this.forgetDevice();
  }

  /** Starts the app afresh, since the screens that Ionic keeps alive hold private data too. */
  async forgetDevice(farewell?: string): Promise<void> {
    await this.pushes.leaveDevice();
    await this.session.erase();
    if (farewell) await this.settings.write(FAREWELL, farewell);
    location.replace('/search');
  }

  /** What the app was asked to say once it had started afresh. */
  async takeFarewell(): Promise<string | undefined> {
    const farewell = await this.settings.read<string>(FAREWELL);
    if (farewell) await this.settings.remove(FAREWELL);
    return farewell;
  }
}
