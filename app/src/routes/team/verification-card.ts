import { Component, computed, inject, input, signal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { add } from 'ionicons/icons';
import { companiesApi } from '#shared/companies/companies-api';
import type { CompanyDocument, Team } from '#shared/companies/company';
import { verificationWorkflow } from '#shared/companies/verification-workflow';
import { MAX_DOCUMENT_BYTES } from '#shared/files/files-api';
import { FilePicker } from '../../services/device/file-picker';
import { Dialogs } from '../../services/overlays/dialogs';
import { Documents } from '../../services/overlays/documents';
import { DocumentRow } from '../../shared/documents/document-row';
import { injectTexts } from '../../shared/language/current-language';
import { DatePipe } from '../../shared/language/pipes';
import { Toasts } from '../../shared/layout/toasts';
import { ProgressBar } from '../../shared/states/progress-bar';
import { CurrentTeam } from './current-team';
import { teamTexts, verificationAdvice } from './team-texts';

@Component({
  selector: 'kv-verification-card',
  imports: [IonIcon, DocumentRow, ProgressBar, DatePipe],
  host: { class: 'card' },
  template: `
    <h2>{{ t().verification }}</h2>
    <p>{{ advice()[team().status] }}</p>
    @if (team().status === 'returned') {
      <p class="card waiting user-text">{{ team().curatorRemark }}</p>
    }
    @for (document of team().documents; track document.id) {
      <kv-document-row
        [name]="document.name"
        [note]="document.createdAt | date: 'dayYear'"
        [disabled]="current.disabled()"
        (opened)="open(document)"
        (removed)="remove(document)"
      />
    }
    @if (progress() !== null) {
      <kv-progress-bar [share]="progress() ?? 0" [label]="t().uploading" />
    }
    @if (team().status !== 'verified') {
      <div class="cluster">
        <button type="button" class="btn soft small" [disabled]="current.disabled()" (click)="attach()">
          <ion-icon aria-hidden="true" [icon]="addIcon" />{{ t().attach }}
        </button>
        @if (mayRequest()) {
          <button type="button" class="btn soft small" [disabled]="current.disabled()" (click)="request()">
            {{ t().request }}
          </button>
        }
      </div>
    }
    <p class="muted small">{{ t().documentsHint }}</p>
  `,
})
export class VerificationCard {
  private readonly dialogs = inject(Dialogs);
  private readonly documents = inject(Documents);
  private readonly picker = inject(FilePicker);
  private readonly toasts = inject(Toasts);

  readonly team = input.required<Team>();

  protected readonly current = inject(CurrentTeam);
  protected readonly t = injectTexts(teamTexts);
  protected readonly advice = injectTexts(verificationAdvice);
  protected readonly addIcon = add;
  protected readonly progress = signal<number | null>(null);
  protected readonly mayRequest = computed(() => {
    const { status, myRole, documents } = this.team();
    return documents.length > 0 && verificationWorkflow.actions(status, [myRole]).includes('request');
  });

  protected async attach(): Promise<void> {
    const params = { id: this.team().id };
    const file = await this.picker.pick('application/pdf,image/*,.heic,.heif');
    if (file && file.size > MAX_DOCUMENT_BYTES) this.toasts.show(this.t().tooLarge);
    else if (file) await this.upload(params, file);
  }

  private async upload(params: { id: string }, file: File): Promise<void> {
    await this.current.change(
      (api) => api.upload(companiesApi.addDocument, file, { params }, (share) => this.progress.set(share)),
      { retry: () => this.upload(params, file) },
    );
    this.progress.set(null);
  }

  protected async open({ id: documentId }: CompanyDocument): Promise<void> {
    const params = { id: this.team().id, documentId };
    await this.current.change(() => this.documents.open(companiesApi.document, { params }));
  }

  protected async remove({ id: documentId, name }: CompanyDocument): Promise<void> {
    const params = { id: this.team().id, documentId };
    const { removeDocument: title, delete: confirm } = this.t();
    if (!(await this.dialogs.confirm({ title, message: name, confirm, danger: true }))) return;
    await this.current.change((api) => api.call(companiesApi.deleteDocument, { params }));
  }

  protected async request(): Promise<void> {
    const params = { id: this.team().id };
    await this.current.change((api) => api.call(companiesApi.requestVerification, { params }));
  }
}
