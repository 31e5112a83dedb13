import { Component, inject, input, signal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { createOutline } from 'ionicons/icons';
import { accountsApi } from '#shared/accounts/accounts-api';
import { Profile, type User } from '#shared/accounts/user';
import { Api } from '../../services/api/api';
import { injectWrite } from '../../services/api/write';
import { Session } from '../../services/session/session';
import { ContactFields } from '../../shared/accounts/contact-fields';
import { createForm } from '../../shared/forms/form';
import { injectTexts } from '../../shared/language/current-language';
import { Sheet } from '../../shared/layout/sheet';
import { formatPhone } from '../../utils/format-phone';
import { profileTexts } from './account-texts';

@Component({
  selector: 'kv-profile-card',
  imports: [IonIcon, Sheet, ContactFields],
  host: { class: 'stack' },
  template: `
    <h2 class="section-title">{{ t().profile }}</h2>
    <div class="card flush">
      <div class="list-row">
        <div class="grow">
          <b>{{ user().name }}</b>
          @if (user().email; as email) {
            <p class="muted">{{ email }}</p>
          }
          <p class="muted">{{ formatPhone(user().phone) }}</p>
        </div>
        <button type="button" class="icon-btn" [attr.aria-label]="t().editProfile" (click)="edit()">
          <ion-icon aria-hidden="true" [icon]="editIcon" />
        </button>
      </div>
    </div>
    <kv-sheet [(open)]="isEditing" [heading]="t().profile">
      <form id="profile-form" novalidate (submit)="save($event)"><kv-contact-fields [fields]="form.fields" /></form>
      <button slot="bar" type="submit" form="profile-form" class="btn primary" [disabled]="saving.disabled()">
        {{ t().save }}
      </button>
    </kv-sheet>
  `,
})
export class ProfileCard {
  readonly user = input.required<User>();

  private readonly api = inject(Api);
  private readonly session = inject(Session);

  protected readonly t = injectTexts(profileTexts);
  protected readonly editIcon = createOutline;
  protected readonly formatPhone = formatPhone;
  protected readonly isEditing = signal(false);
  protected readonly form = createForm(Profile.omit({ consent: true }), { name: '', phone: '' });
  protected readonly saving = injectWrite();

  protected edit(): void {
    this.form.rebase({ name: this.user().name, phone: formatPhone(this.user().phone) });
    this.isEditing.set(true);
  }

  protected async save(event: Event): Promise<void> {
    event.preventDefault();
    const valid = this.form.validate();
    if (!valid) return;
    const body = this.form.touchedOf(valid);
    const user = await this.saving.run(() => this.api.call(accountsApi.changeMe, { body }), {
      retry: () => this.save(event),
      form: this.form,
      done: this.t().saved,
    });
    if (!user) return;
    this.session.setUser(user);
    this.form.reset(valid);
    this.isEditing.set(false);
  }
}
