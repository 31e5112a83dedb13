import { Component, computed, effect, inject, input, untracked, type OnInit } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { lockClosedOutline, searchOutline } from 'ionicons/icons';
import { defer } from 'rxjs';
import { FACT_GROUPS, factsToShow } from '#shared/listings/fact-groups';
import { factLabels } from '#shared/listings/fact-texts';
import { mayManage } from '#shared/listings/listing-workflow';
import { screens } from '#shared/site/screens';
import { injectWrite } from '../../../services/api/write';
import { Connectivity } from '../../../services/device/connectivity';
import { Dialogs } from '../../../services/overlays/dialogs';
import { injectPushOffer } from '../../../services/push/push-offer';
import { Toasts } from '../../../shared/layout/toasts';
import { Session } from '../../../services/session/session';
import { injectTexts } from '../../../shared/language/current-language';
import { TextPipe } from '../../../shared/language/pipes';
import { BackNavigation } from '../../../shared/layout/back-navigation';
import { Page } from '../../../shared/layout/page';
import { PhotoEditor } from '../../../shared/photos/photo-editor';
import { EmptyState } from '../../../shared/states/empty-state';
import { ReadState } from '../../../shared/states/read-state';
import { SignInInvite } from '../../../shared/states/sign-in-invite';
import { AddressPicker } from '../address/address-picker';
import { EvidenceCard } from '../evidence/evidence-card';
import { BuildingField } from './building-field';
import { FactField } from './fact-field';
import { FieldRemark } from './field-remark';
import { formTexts } from './form-texts';
import { ListingEditor, type Purpose } from './listing-editor';
import { OffererField } from './offerer-field';
import { OptionalSection } from './optional-section';
import { PriceField } from './price-field';
import { SendQuestions } from './send-questions';
import { UnfinishedDrafts } from './unfinished-drafts';

const SECTIONS = [
  { group: 'costs', heading: 'costs' },
  { group: 'offer', heading: 'offer' },
  { group: 'premises', heading: 'fittings' },
  { group: 'building', heading: 'building' },
  { group: 'tenant', heading: 'tenant' },
] as const;

/** The screen one step back in the history, while a screen is being opened from it. */
function screenBehind(router: Router): string | undefined {
  const { trigger, extras } = router.currentNavigation() ?? {};
  const isStepForward = trigger === 'imperative' && !extras?.replaceUrl;
  return isStepForward ? router.lastSuccessfulNavigation()?.finalUrl?.toString() : undefined;
}

@Component({
  selector: 'kv-submission-form-page',
  templateUrl: './submission-form-page.html',
  styleUrl: './submission-form-page.scss',
  providers: [ListingEditor, SendQuestions],
  imports: [
    AddressPicker,
    BuildingField,
    EmptyState,
    EvidenceCard,
    FactField,
    FieldRemark,
    OffererField,
    OptionalSection,
    Page,
    PhotoEditor,
    PriceField,
    ReadState,
    RouterLink,
    SignInInvite,
    TextPipe,
    UnfinishedDrafts,
  ],
})
export class SubmissionFormPage implements OnInit {
  private readonly router = inject(Router);
  private readonly dialogs = inject(Dialogs);
  private readonly back = inject(BackNavigation);
  private readonly questions = inject(SendQuestions);
  private readonly toasts = inject(Toasts);
  private readonly offerPush = injectPushOffer('review');
  private readonly session = inject(Session);
  protected readonly online = inject(Connectivity).online;
  protected readonly editor = inject(ListingEditor);

  /** The listing's, or else that of a new form's draft. */
  readonly id = input<string>();
  readonly draftId = input<string>();
  private readonly openedFrom = screenBehind(this.router);

  protected readonly t = injectTexts(formTexts);
  protected readonly icons = { lockClosedOutline, searchOutline };
  protected readonly labels = factLabels;
  protected readonly screens = screens;
  protected readonly form = this.editor.form;
  protected readonly sending = injectWrite();
  protected readonly requireId = async (): Promise<string> => (await this.editor.requireListing()).id;

  /** A form left open may have been finished on another device. */
  protected readonly isNew = computed(() => !this.id() && (this.editor.base()?.actions.includes('delete') ?? true));
  protected readonly isMember = computed(() => this.session.memberships().length > 0);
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
    if (this.editor.isInOtherTab()) return 'otherTab';
    if (!this.editor.isReady()) return this.editor.source.isGone() ? (userId ? 'gone' : 'signedOut') : 'loading';
    if (userId && listing && !mayManage(listing)) return 'gone';
    const isLocked = listing?.status === 'in_review' || listing?.status === 'archived';
    return isLocked && !this.sending.busy() ? 'locked' : 'form';
  });

  constructor() {
    effect(() => {
      if (this.view() === 'gone' && !this.id()) untracked(() => this.editor.detach());
    });
  }

  ngOnInit(): void {
    void this.editor.open({ listingId: this.id(), draftId: this.draftId() });
  }

  protected async discard(): Promise<void> {
    const { discardTitle: title, discard: confirm } = this.t();
    if (await this.dialogs.confirm({ title, confirm, danger: true })) this.editor.discardChanges();
  }

  /** An edit of a published listing lives on the device until it is sent to review. */
  protected async saveDraft(): Promise<void> {
    await this.editor.saveOnDevice();
    if (!this.online() || this.isPublished()) this.toasts.show(this.t().savedOnDevice);
    else await this.send('draft');
  }

  protected async submit(): Promise<void> {
    if (this.isPublished() && !this.editor.hasChanges()) this.toasts.show(this.t().unchanged);
    else if (this.editor.hasPendingPhotos()) this.toasts.show(this.t().photosPending);
    else await this.send('review');
  }

  /** Goes back to the status screen if the form was opened from it, or Back would show that screen twice. */
  protected async showStatus(id: string): Promise<void> {
    const status = screens.submission(id);
    if (this.openedFrom === status) this.back.goBack(status);
    else await this.router.navigateByUrl(status, { replaceUrl: true });
  }

  private async send(purpose: Purpose): Promise<void> {
    if (!this.editor.validate(purpose)) return;
    const askAndSend = async (): Promise<boolean> => {
      const facts = (await this.questions.areAgreed(purpose)) && this.editor.validate(purpose);
      if (!facts) return false;
      const { id } = await this.editor.send(purpose, facts);
      this.toasts.show(purpose === 'draft' ? this.t().saved : this.t().sent);
      await this.showStatus(id);
      if (purpose === 'review') this.offerPush();
      return true;
    };
    const retry = (): Promise<void> => (purpose === 'draft' ? this.saveDraft() : this.submit());
    const hasLeft = await this.sending.run(() => defer(askAndSend), { retry, form: this.form });
    if (!hasLeft) await this.editor.source.read.reload();
  }
}
