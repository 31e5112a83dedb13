import { Component, computed, effect, inject, input, untracked, type OnInit } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { lockClosedOutline, searchOutline } from 'ionicons/icons';
import { defer } from 'rxjs';
import { CHECK_KINDS, checksSurviving } from '#shared/listings/checks';
import { FACT_GROUPS, factsToShow } from '#shared/listings/fact-groups';
import { checkNames, factLabels } from '#shared/listings/fact-texts';
import { screens } from '#shared/site/screens';
import { injectWrite } from '../../../services/api/write';
import { Connectivity } from '../../../services/connectivity';
import { Dialogs } from '../../../services/overlays/dialogs';
import { Toasts } from '../../../services/overlays/toasts';
import { Session } from '../../../services/session/session';
import { injectTexts } from '../../../shared/language/current-language';
import { TextPipe } from '../../../shared/language/pipes';
import { Page } from '../../../shared/layout/page';
import { EmptyState } from '../../../shared/states/empty-state';
import { ReadState } from '../../../shared/states/read-state';
import { SignInInvite } from '../../../shared/states/sign-in-invite';
import { AddressPicker } from '../address/address-picker';
import { EvidenceCard } from '../evidence/evidence-card';
import { PhotoEditor } from '../photos/photo-editor';
import { FactField } from './fact-field';
import { FieldRemark } from './field-remark';
import { formTexts } from './form-texts';
import { ListingEditor, type Purpose } from './listing-editor';
import { OptionalSection } from './optional-section';
import { PriceField } from './price-field';

const SECTIONS = [
  { group: 'costs', heading: 'costs' },
  { group: 'premises', heading: 'fittings' },
  { group: 'building', heading: 'building' },
  { group: 'tenant', heading: 'tenant' },
] as const;

@Component({
  selector: 'kv-submission-form-page',
  templateUrl: './submission-form-page.html',
  styleUrl: './submission-form-page.scss',
  providers: [ListingEditor],
  imports: [
    AddressPicker,
    EmptyState,
    EvidenceCard,
    FactField,
    FieldRemark,
    OptionalSection,
    Page,
    PhotoEditor,
    PriceField,
    ReadState,
    RouterLink,
    SignInInvite,
    TextPipe,
  ],
})
export class SubmissionFormPage implements OnInit {
  private readonly router = inject(Router);
  private readonly dialogs = inject(Dialogs);
  private readonly checkNames = injectTexts(checkNames);
  private readonly toasts = inject(Toasts);
  private readonly session = inject(Session);
  protected readonly online = inject(Connectivity).online;
  protected readonly editor = inject(ListingEditor);

  readonly id = input<string>();

  protected readonly t = injectTexts(formTexts);
  protected readonly icons = { lockClosedOutline, searchOutline };
  protected readonly labels = factLabels;
  protected readonly screens = screens;
  protected readonly form = this.editor.form;
  protected readonly sending = injectWrite();
  protected readonly requireId = async (): Promise<string> => (await this.editor.requireListing()).id;

  private readonly isPublished = computed(() => this.editor.base()?.status === 'published');
  private readonly remarks = computed(() => this.editor.base()?.fieldRemarks ?? {});
  protected readonly remarkCount = computed(() => Object.keys(this.remarks()).length);
  protected readonly sections = computed(() =>
    SECTIONS.flatMap((section) => {
      const suited = factsToShow(section.group, this.form.value());
      const names = FACT_GROUPS[section.group].filter((name) => suited.includes(name) || name in this.remarks());
      return names.length > 0 ? [{ ...section, names }] : [];
    }),
  );

  /** While the sign-in has lapsed the server hides the listing, yet the form must stay. */
  protected readonly view = computed(() => {
    const [listing, userId] = [this.editor.base(), this.session.userId()];
    if (!this.editor.isReady()) return this.editor.source.isGone() ? (userId ? 'gone' : 'signedOut') : 'loading';
    if (userId && listing && listing.ownerId !== userId) return 'gone';
    const isLocked = listing?.status === 'in_review' || listing?.status === 'archived';
    return isLocked && !this.sending.busy() ? 'locked' : 'form';
  });

  constructor() {
    effect(() => {
      if (this.view() === 'gone' && !this.id()) untracked(() => this.editor.detach());
    });
  }

  ngOnInit(): void {
    void this.editor.open(this.id());
  }

  protected async discard(): Promise<void> {
    const { discardTitle: title, discard: confirm } = this.t();
    if (await this.dialogs.confirm({ title, confirm, danger: true })) this.editor.discardChanges();
  }

  /** An edit of a published listing lives on the device until it is sent to review. */
  protected async saveDraft(): Promise<void> {
    await this.editor.saveOnDevice();
    if (!this.online() || this.isPublished()) this.toasts.show(this.t().savedOnDevice);
    else await this.send('draft', this.t().saved);
  }

  protected async submit(): Promise<void> {
    if (this.isPublished() && !this.editor.hasChanges()) this.toasts.show(this.t().unchanged);
    else if (this.editor.hasPendingPhotos()) this.toasts.show(this.t().photosPending);
    else if (this.editor.validate('review') && (await this.agreesToReview())) await this.send('review', this.t().sent);
  }

  private async agreesToReview(): Promise<boolean> {
    const published = this.editor.base();
    if (!published || !this.isPublished()) return true;
    const { reviseTitle: title, reviseWarning, ticksLost, revise: confirm } = this.t();
    const kept = checksSurviving(published, this.editor.form.value());
    const lost = CHECK_KINDS.filter((kind) => published.checks[kind] && !kept[kind]).map(
      (kind) => this.checkNames()[kind],
    );
    return this.dialogs.confirm({
      title,
      message: lost.length > 0 ? `${reviseWarning} ${ticksLost(lost)}` : reviseWarning,
      confirm,
    });
  }

  /** Each attempt reads the form anew, since Retry may be tapped after more typing. */
  private async send(purpose: Purpose, done: string): Promise<void> {
    const sendAndLeave = async (): Promise<boolean> => {
      const facts = this.editor.validate(purpose);
      if (!facts) return false;
      const { id } = await this.editor.send(purpose, facts);
      this.toasts.show(done);
      return this.router.navigateByUrl(screens.submission(id), { replaceUrl: true });
    };
    const hasLeft = await this.sending.run(() => defer(sendAndLeave), {
      retry: () => this.send(purpose, done),
      form: this.form,
    });
    if (!hasLeft) await this.editor.source.read.reload();
  }
}
