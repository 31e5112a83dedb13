import { Component, computed, effect, inject, input, signal, viewChild } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { ellipsisHorizontal } from 'ionicons/icons';
import { of, switchMap, type Observable } from 'rxjs';
import { kindOf, type Conversation, type Premises } from '#shared/conversations/conversation';
import { conversationsApi, type Question } from '#shared/conversations/conversations-api';
import { hasPassed } from '#shared/deals/appointment';
import { dealsApi } from '#shared/deals/deals-api';
import { screens } from '#shared/site/screens';
import { DAY } from '#shared/time/durations';
import { injectScreenPresence } from '../../services/api/screen-presence';
import { Choices } from '../../services/overlays/choices';
import { Dialogs } from '../../services/overlays/dialogs';
import { Agreeing } from '../../services/viewings/agreeing';
import { injectTexts } from '../../shared/language/current-language';
import { PricePipe, TextPipe } from '../../shared/language/pipes';
import { Page } from '../../shared/layout/page';
import { Photo } from '../../shared/photos/photo';
import { ReadState } from '../../shared/states/read-state';
import { Composer } from '../../shared/thread/composer';
import { FactQuestions } from '../../shared/thread/fact-questions';
import { ReportSheet, type SubmitReport } from '../../shared/thread/report-sheet';
import { Thread } from '../../shared/thread/thread';
import { TimeSheet, type SubmitProposal } from '../../shared/viewings/time-sheet';
import { AskedFacts } from './asked-facts';
import { closureTexts, conversationTexts } from './conversation-texts';
import { OpenConversation } from './open-conversation';
import { ViewingCard } from './viewing-card';

@Component({
  selector: 'kv-conversation-page',
  imports: [
    AskedFacts,
    Composer,
    FactQuestions,
    IonIcon,
    Page,
    Photo,
    PricePipe,
    ReadState,
    ReportSheet,
    RouterLink,
    TextPipe,
    Thread,
    TimeSheet,
    ViewingCard,
  ],
  providers: [OpenConversation],
  templateUrl: './conversation-page.html',
  styleUrl: './conversation-page.scss',
})
export class ConversationPage {
  readonly id = input<string>();
  /** In place of `id`, for a seeker who comes from the listing. */
  readonly listingId = input<string>();

  private readonly agreeing = inject(Agreeing);
  private readonly choices = inject(Choices);
  private readonly dialogs = inject(Dialogs);

  protected readonly room = inject(OpenConversation);
  protected readonly sheet = viewChild(TimeSheet);
  protected readonly t = injectTexts(conversationTexts);
  protected readonly closures = closureTexts;
  protected readonly screens = screens;
  protected readonly kindOf = kindOf;
  protected readonly moreIcon = ellipsisHorizontal;
  protected readonly isReporting = signal(false);
  protected readonly asked = computed(() => this.room.thread.lines.items().map(({ text }) => text));
  protected readonly back = computed(() => {
    const listingId = this.listingId();
    if (listingId) return screens.listing(listingId);
    return this.room.party() === 'curator' ? '/curator/reports' : '/conversations';
  });
  protected readonly heading = computed(() => {
    const conversation = this.room.conversation.value();
    if (!conversation) return this.listingId() ? this.t().ask : this.t().title;
    const { party, seeker, owner } = conversation;
    return { seeker: owner.name, owner: seeker.name, curator: `${seeker.name} · ${owner.name}` }[party];
  });
  /** An agreed one stays for a day, since its checklist is filled in on the spot. */
  protected readonly viewing = computed(() => {
    const viewing = this.room.conversation.value()?.viewing;
    const lingers = viewing?.status === 'accepted' ? DAY : 0;
    return viewing && !hasPassed(viewing, new Date(Date.now() - lingers)) ? viewing : undefined;
  });

  constructor() {
    const [router, screen] = [inject(Router), injectScreenPresence()];
    effect(() => this.room.link.set({ id: this.id(), listingId: this.listingId() }));
    effect(() => {
      const dealId = this.room.dealId();
      // Coming back to this screen rereads the conversation, and so runs this again.
      this.room.conversation.value();
      if (dealId && screen.isShown()) void router.navigateByUrl(screens.deal(dealId), { replaceUrl: true });
    });
  }

  protected ask(question: Question): void {
    void this.room.writes.change(() => this.room.ask(question));
  }

  protected readonly propose: SubmitProposal = async (proposal, options) => {
    const [{ startsAt, place }, premises] = [proposal, this.room.premises()];
    const standingId = this.room.conversation.value()?.viewing?.id;
    const subject = premises && { listingId: this.room.listingId(), listing: premises };
    if (!subject || !(await this.agreeing.mayAgree(proposal, subject, standingId))) return false;
    const opened = (): Observable<{ id: string }> =>
      this.room.id() ? of(this.room.params()) : this.room.ask({ text: this.t().wantsViewing });
    return this.room.writes.change(
      (api) =>
        opened().pipe(
          switchMap(({ id }) =>
            api.call(conversationsApi.proposeViewing, { params: { id }, body: { startsAt, place } }),
          ),
        ),
      options,
    );
  };

  protected readonly report: SubmitReport = (body, options) =>
    this.room.writes.change((api) => api.call(conversationsApi.report, { params: this.room.params(), body }), options);

  /** The reread that follows finds the deal, and goes there. */
  protected async startDeal({ price }: Premises): Promise<void> {
    const { startTitle: title, startWarning: message, startDeal: confirm } = this.t();
    if (!(await this.dialogs.confirm({ title, message, confirm }))) return;
    await this.room.writes.change((api) =>
      api.call(dealsApi.start, { body: { listingId: this.room.listingId(), price } }),
    );
  }

  protected async chooseAction({ id, hasBlocked }: Conversation): Promise<void> {
    const { title, report, block, unblock, blockWarning: message } = this.t();
    const choice = await this.choices.choose(title, { report, block: hasBlocked ? unblock : block });
    if (choice === 'report') this.isReporting.set(true);
    if (choice !== 'block') return;
    if (!hasBlocked && !(await this.dialogs.confirm({ title: `${block}?`, message, confirm: block, danger: true })))
      return;
    await this.room.writes.change((api) =>
      api.call(conversationsApi[hasBlocked ? 'unblock' : 'block'], { params: { id } }),
    );
  }
}
