import { Component, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { of, switchMap, tap } from 'rxjs';
import { accountsApi } from '#shared/accounts/accounts-api';
import { Profile } from '#shared/accounts/user';
import { privacyApi } from '#shared/privacy/privacy-api';
import { siteApi } from '#shared/site/site-api';
import { SignOut } from '../../services/account/sign-out';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { injectWrite } from '../../services/api/write';
import { Session } from '../../services/session/session';
import { SignInTrip } from '../../services/session/sign-in-trip';
import { ContactFields } from '../../shared/accounts/contact-fields';
import { CheckboxField } from '../../shared/forms/checkbox-field';
import { createForm } from '../../shared/forms/form';
import { injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { formatPhone } from '../../utils/format-phone';
import { profileSetupTexts } from './sign-in-texts';

@Component({
  selector: 'kv-profile-setup-page',
  imports: [Page, RouterLink, ContactFields, CheckboxField],
  templateUrl: './profile-setup-page.html',
  styleUrl: './sign-in.scss',
})
export class ProfileSetupPage {
  /** The screen to open afterwards. */
  readonly next = input<string>();

  private readonly api = inject(Api);
  private readonly session = inject(Session);
  private readonly trip = inject(SignInTrip);
  private readonly exit = inject(SignOut);
  private readonly user = this.session.user();

  protected readonly t = injectTexts(profileSetupTexts);
  /** Read afresh, since the consent may have changed while the app was open. */
  protected readonly site = injectRead(() => this.api.call(siteApi.config));
  protected readonly isAgain = !!this.user?.consentAt;
  protected readonly isNewByPhone = !this.isAgain && this.user?.email === null;
  protected readonly form = createForm(Profile, {
    name: '',
    phone: formatPhone(this.user?.phone ?? ''),
    consent: false,
  });
  protected readonly saving = injectWrite();

  protected async save(event: Event): Promise<void> {
    event.preventDefault();
    const valid = this.form.validate(this.isAgain ? Profile.pick({ consent: true }) : Profile);
    if (!valid) return;
    const body = { ...valid, consentVersion: this.site.value()?.consentVersion };
    const user = await this.saving.run(() => this.api.call(accountsApi.changeMe, { body }), {
      retry: () => this.save(event),
      guest: true,
      form: this.form,
      onRefusal: ({ code }) => {
        if (code === 'consent_changed') {
          this.form.patch({ consent: false });
          void this.site.reload();
        }
        return false;
      },
    });
    if (!user) return;
    this.session.setUser(user);
    await this.trip.finish(this.next());
  }

  /** Deletes the account that was just begun, so that its number can be added to the older one. */
  protected async giveNumberBack(): Promise<void> {
    // The profile may have been finished on another device since, and then there is something to lose.
    const deletion = this.api.call(accountsApi.me).pipe(
      tap((user) => this.session.setUser(user)),
      switchMap(({ consentAt }) => (consentAt ? of(false) : this.api.call(privacyApi.deleteMe))),
    );
    if (await this.saving.run(() => deletion, { retry: () => this.giveNumberBack(), guest: true })) {
      await this.exit.forgetDevice(this.t().addNumber);
    } else if (this.session.isReady()) {
      await this.trip.finish(this.next());
    }
  }
}
