import { Component, inject } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { desktopOutline, phonePortraitOutline } from 'ionicons/icons';
import { accountsApi, type SignIn } from '#shared/accounts/accounts-api';
import { deviceName } from '#shared/accounts/device-name';
import { Api } from '../../services/api/api';
import { injectPagedRead } from '../../services/api/paged-read';
import { injectWrite } from '../../services/api/write';
import { injectTexts } from '../../shared/language/current-language';
import { DatePipe } from '../../shared/language/pipes';
import { LoadMore } from '../../shared/states/load-more';
import { ReadState } from '../../shared/states/read-state';
import { signInListTexts } from './privacy-texts';

@Component({
  selector: 'kv-sign-in-list',
  imports: [IonIcon, DatePipe, LoadMore, ReadState],
  templateUrl: './sign-in-list.html',
  styles: `
    .list-row {
      flex-wrap: wrap;
    }
    .grow {
      flex-basis: 7rem;
    }
    span.small {
      display: block;
    }
  `,
})
export class SignInList {
  private readonly api = inject(Api);

  protected readonly t = injectTexts(signInListTexts);
  readonly signIns = injectPagedRead((cursor) => this.api.call(accountsApi.signIns, { query: { cursor } }));
  protected readonly ending = injectWrite();

  protected nameOf({ device }: SignIn): string {
    return deviceName(device) || this.t().unknownDevice;
  }

  protected iconOf({ device }: SignIn): string {
    return device.includes('Mobile') ? phonePortraitOutline : desktopOutline;
  }

  protected async end(signIn: SignIn): Promise<void> {
    const options = { retry: () => this.end(signIn), guest: true, done: this.t().ended };
    await this.ending.run(() => this.api.call(accountsApi.endSignIn, { params: { id: signIn.id } }), options);
    await this.signIns.reload();
  }
}
