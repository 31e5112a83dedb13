import { Component, inject, input, signal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { add } from 'ionicons/icons';
import { defer, switchMap } from 'rxjs';
import { MAX_DOCUMENT_BYTES } from '#shared/files/files-api';
import { EVIDENCE_KINDS, evidenceKindNames, type Evidence, type EvidenceKind } from '#shared/trust/evidence';
import { trustApi } from '#shared/trust/trust-api';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { injectWrite } from '../../../services/api/write';
import { FilePicker } from '../../../services/device/file-picker';
import { Dialogs } from '../../../services/overlays/dialogs';
import { Documents } from '../../../services/overlays/documents';
import { DocumentRow } from '../../../shared/documents/document-row';
import { Toasts } from '../../../shared/layout/toasts';
import { injectTexts } from '../../../shared/language/current-language';
import { TextPipe } from '../../../shared/language/pipes';
import { ReadState } from '../../../shared/states/read-state';
import { evidenceTexts } from './evidence-texts';

@Component({
  selector: 'kv-evidence-card',
  imports: [DocumentRow, IonIcon, ReadState, TextPipe],
  host: { class: 'card' },
  templateUrl: './evidence-card.html',
  styleUrl: './evidence-card.scss',
})
export class EvidenceCard {
  private readonly api = inject(Api);
  private readonly documents = inject(Documents);
  private readonly picker = inject(FilePicker);
  private readonly dialogs = inject(Dialogs);
  private readonly toasts = inject(Toasts);

  readonly listingId = input.required<string | undefined>();
  /** Gives the listing's id, making the listing first if it is still only on the device. */
  readonly requireId = input(() => Promise.resolve(this.listingId() ?? ''));

  protected readonly t = injectTexts(evidenceTexts);
  protected readonly icons = { add };
  protected readonly kinds = EVIDENCE_KINDS;
  protected readonly kindNames = evidenceKindNames;
  protected readonly writing = injectWrite();
  protected readonly progress = signal<number | null>(null);
  protected readonly evidence = injectRead(() => {
    const id = this.listingId();
    return id ? this.api.call(trustApi.listEvidence, { params: { id } }) : null;
  });

  protected async attach(kind: EvidenceKind): Promise<void> {
    const file = await this.picker.pick('application/pdf,image/*,.heic,.heif');
    if (file) await this.upload(kind, file);
  }

  private async upload(kind: EvidenceKind, file: File): Promise<void> {
    if (file.size > MAX_DOCUMENT_BYTES) {
      this.toasts.show(this.t().tooLarge);
      return;
    }
    const showProgress = (share: number): void => this.progress.set(share);
    await this.writing.run(
      () =>
        defer(this.requireId()).pipe(
          switchMap((id) =>
            this.api.upload(trustApi.addEvidence, file, { params: { id }, query: { kind } }, showProgress),
          ),
        ),
      { retry: () => this.upload(kind, file) },
    );
    await this.evidence.reload();
    this.progress.set(null);
  }

  protected async open(document: Evidence): Promise<void> {
    const params = { id: document.listingId, evidenceId: document.id };
    await this.writing.run(() => this.documents.open(trustApi.downloadEvidence, { params }), {
      retry: () => this.open(document),
    });
  }

  protected async remove(document: Evidence): Promise<void> {
    const { id: evidenceId, listingId: id, name } = document;
    const { removeTitle: title, remove: confirm } = this.t();
    if (!(await this.dialogs.confirm({ title, message: name, confirm, danger: true }))) return;
    await this.writing.run(() => this.api.call(trustApi.deleteEvidence, { params: { id, evidenceId } }), {
      retry: () => this.remove(document),
    });
    await this.evidence.reload();
  }
}
