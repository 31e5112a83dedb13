import { Component, inject, input } from '@angular/core';
import { accountsApi } from '#shared/accounts/accounts-api';
import { Profile } from '#shared/accounts/user';
import { Api } from '../../services/api/api';
import { injectWrite } from '../../services/api/write';
import { Session } from '../../services/session/session';
import { SignInTrip } from '../../services/session/sign-in-trip';
import { Site } from '../../services/site';
import { ContactFields } from '../../shared/accounts/contact-fields';
import { CheckboxField } from '../../shared/forms/checkbox-field';
import { createForm } from '../../shared/forms/form';
import { injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { profileSetupTexts } from './sign-in-texts';

@Component({
  selector: 'kv-profile-setup-page',
  imports: [Page, ContactFields, CheckboxField],
  templateUrl: './profile-setup-page.html',
  styleUrl: './sign-in.scss',
})
export class ProfileSetupPage {
  /** The screen to open afterwards. */
  readonly next = input<string>();

  private readonly api = inject(Api);
  private readonly session = inject(Session);
  private readonly trip = inject(SignInTrip);

  protected readonly t = injectTexts(profileSetupTexts);
  protected readonly site = inject(Site).config;
  protected readonly form = createForm(Profile, { name: '', phone: '', consent: false });
  protected readonly saving = injectWrite();

  protected async save(event: Event): Promise<void> {
    event.preventDefault();
    const body = this.form.validate();
    if (!body) return;
    const user = await this.saving.run(() => this.api.call(accountsApi.changeMe, { body }), {
      retry: () => this.save(event),
      guest: true,
      form: this.form,
    });
    if (!user) return;
    this.session.setUser(user);
    await this.trip.finish(this.next());
  }
}
