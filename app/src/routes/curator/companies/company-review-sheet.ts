import { Component, computed, inject, model, output } from '@angular/core';
import { companiesApi, CompanyReturn } from '#shared/companies/companies-api';
import type { CompanyDocument, CompanyReview } from '#shared/companies/company';
import { verificationWorkflow } from '#shared/companies/verification-workflow';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { injectWrite } from '../../../services/api/write';
import { Dialogs } from '../../../services/overlays/dialogs';
import { Documents } from '../../../services/overlays/documents';
import { RegistryRows } from '../../../shared/companies/registry-rows';
import { VerifiedChip } from '../../../shared/companies/verified-chip';
import { DocumentRow } from '../../../shared/documents/document-row';
import { injectTexts } from '../../../shared/language/current-language';
import { DatePipe } from '../../../shared/language/pipes';
import { Sheet } from '../../../shared/layout/sheet';
import { ReadState } from '../../../shared/states/read-state';
import { companyReviewTexts } from './company-review-texts';

const { minLength, maxLength } = CompanyReturn.shape.remark;
const REMARK_LIMITS = { minLength: minLength ?? undefined, maxLength: maxLength ?? undefined };

/** It does not follow changes by itself, so a decision always names the revision that the curator read. */
@Component({
  selector: 'kv-company-review-sheet',
  imports: [Sheet, ReadState, RegistryRows, VerifiedChip, DocumentRow, DatePipe],
  templateUrl: './company-review-sheet.html',
})
export class CompanyReviewSheet {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly documents = inject(Documents);

  readonly companyId = model.required<string | undefined>();
  readonly decided = output();

  protected readonly t = injectTexts(companyReviewTexts);
  protected readonly writing = injectWrite();
  protected readonly read = injectRead(
    () => {
      const id = this.companyId();
      return id ? this.api.call(companiesApi.review, { params: { id } }) : null;
    },
    { rereads: false },
  );
  protected readonly actions = computed(() => {
    const review = this.read.value();
    return review ? verificationWorkflow.actions(review.status, ['curator']) : [];
  });

  protected async open(review: CompanyReview, document: CompanyDocument): Promise<void> {
    const facts = [
      { label: this.t().company, value: review.name },
      { label: this.t().inn, value: review.inn },
      { label: this.t().admins, value: review.admins.map(({ name }) => name).join(', ') },
    ];
    const params = { id: review.id, documentId: document.id };
    await this.writing.run(() => this.documents.open(companiesApi.document, { params }, facts), {
      retry: () => this.open(review, document),
    });
  }

  protected async verify(review: CompanyReview): Promise<void> {
    const request = { params: { id: review.id }, body: { revision: review.revision } };
    const options = { retry: () => this.verify(review), done: this.t().wasVerified };
    await this.finish(await this.writing.run(() => this.api.call(companiesApi.verify, request), options));
  }

  protected async sendBack({ id, name, revision }: CompanyReview, confirm: string): Promise<void> {
    const { remark: label, wasReturned: done } = this.t();
    const question = { subject: `return company ${id}`, title: name, label, confirm, ...REMARK_LIMITS };
    const reply = await this.dialogs.withReason(question, (remark, options) =>
      this.writing.run(() => this.api.call(companiesApi.return, { params: { id }, body: { revision, remark } }), {
        ...options,
        done,
      }),
    );
    await this.finish(reply);
  }

  private async finish(reply: CompanyReview | undefined): Promise<void> {
    if (reply) this.companyId.set(undefined);
    else await this.read.reload();
    this.decided.emit();
  }
}
