import { Component, inject, input, model } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { closeOutline } from 'ionicons/icons';
import * as z from 'zod';
import { asEmailOrPhone, Identifier } from '#shared/accounts/way-in';
import type { Shortlist } from '#shared/shortlists/shortlist';
import { shortlistsApi } from '#shared/shortlists/shortlists-api';
import { Api } from '../../../services/api/api';
import { Dialogs } from '../../../services/overlays/dialogs';
import { createForm } from '../../../shared/forms/form';
import { TextField } from '../../../shared/forms/text-field';
import { injectTexts } from '../../../shared/language/current-language';
import { Sheet } from '../../../shared/layout/sheet';
import { shortlistTexts } from '../../../shared/shortlists/shortlist-texts';
import { formatPhone } from '../../../utils/format-phone';
import { OpenShortlist } from './open-shortlist';

@Component({
  selector: 'kv-members-sheet',
  imports: [IonIcon, Sheet, TextField],
  styles: ':host { display: contents; } li { min-height: 44px; } ul { gap: 0; } .grow { flex-basis: 8rem; }',
  template: `
    <kv-sheet [(open)]="open" [heading]="t().members">
      <ul class="stack">
        @for (member of shortlist().members; track member.userId) {
          <li class="cluster">
            <span class="grow user-text">{{ member.name }}</span>
            @if ($first) {
              <span class="chip">{{ t().author }}</span>
            } @else if (shortlist().isAuthor) {
              <button class="icon-btn" [attr.aria-label]="t().remove + ': ' + member.name" (click)="remove(member)">
                <ion-icon aria-hidden="true" [icon]="removeIcon" />
              </button>
            }
          </li>
        }
        @for (each of shortlist().invitations; track each.id) {
          <li class="cluster">
            <span class="grow user-text">{{ formatPhone(each.identifier) }}</span>
            <span class="chip waiting">{{ t().invited }}</span>
            <button
              class="icon-btn"
              [attr.aria-label]="t().remove + ': ' + formatPhone(each.identifier)"
              (click)="takeBack(each.id)"
            >
              <ion-icon aria-hidden="true" [icon]="removeIcon" />
            </button>
          </li>
        }
      </ul>
      @if (shortlist().isAuthor) {
        <form class="stack" novalidate (submit)="$event.preventDefault(); invite()">
          <kv-text-field type="email" [field]="form.fields.identifier" [label]="t().email" [hint]="t().inviteHint" />
          <button class="btn primary" [disabled]="list.disabled()">{{ t().invite }}</button>
        </form>
      }
    </kv-sheet>
  `,
})
export class MembersSheet {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  protected readonly list = inject(OpenShortlist);
  readonly shortlist = input.required<Shortlist>();
  readonly open = model.required<boolean>();

  protected readonly t = injectTexts(shortlistTexts);
  protected readonly formatPhone = formatPhone;
  protected readonly removeIcon = closeOutline;
  protected readonly form = createForm(z.object({ identifier: Identifier }), { identifier: '' });

  protected async invite(): Promise<void> {
    const valid = this.form.validate();
    if (!valid) return;
    const request = { params: { id: this.list.id }, body: asEmailOrPhone(valid.identifier) };
    const options = { retry: () => this.invite(), form: this.form };
    if (await this.list.send(() => this.api.call(shortlistsApi.invite, request), options))
      this.form.reset({ identifier: '' });
  }

  protected async takeBack(invitationId: string): Promise<void> {
    const params = { id: this.list.id, invitationId };
    await this.list.send(() => this.api.call(shortlistsApi.dropInvitation, { params }), {
      retry: () => this.takeBack(invitationId),
    });
  }

  protected async remove(member: Shortlist['members'][number]): Promise<void> {
    const { askRemoveMember, removeMemberText, linkHidesNotes, remove: confirm } = this.t();
    const message = this.shortlist().link?.includeNotes ? `${removeMemberText}\n\n${linkHidesNotes}` : removeMemberText;
    if (!(await this.dialogs.confirm({ title: askRemoveMember(member.name), message, confirm, danger: true }))) return;
    const params = { id: this.list.id, userId: member.userId };
    await this.list.send(() => this.api.call(shortlistsApi.removeMember, { params }), {
      retry: () => this.remove(member),
    });
  }
}
