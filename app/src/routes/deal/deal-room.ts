import { computed, inject, Injectable, signal } from '@angular/core';
import { Subject, type Observable } from 'rxjs';
import type { Purpose } from '#shared/deals/appointment';
import { DOCUMENT_EXTENSIONS, type ItemName } from '#shared/deals/checklist';
import type { Deal } from '#shared/deals/deal';
import { dealsApi, type Filing } from '#shared/deals/deals-api';
import type { Seen } from '#shared/deals/seen';
import { MAX_DOCUMENT_BYTES } from '#shared/files/files-api';
import { viewingsApi } from '#shared/viewings/viewings-api';
import { Api } from '../../services/api/api';
import { Downloads } from '../../services/api/downloads';
import { injectRead } from '../../services/api/read';
import { injectWrite } from '../../services/api/write';
import { rereadOnDealChange } from '../../services/deal-changes';
import { FilePicker } from '../../services/device/file-picker';
import { Dialogs, type ReasonOptions } from '../../services/overlays/dialogs';
import { Documents } from '../../services/overlays/documents';
import { injectRoomWrites } from '../../services/threads/room-writes';
import { injectThread } from '../../services/threads/thread';
import { injectBooking } from '../../services/viewings/booking';
import { Toasts } from '../../shared/layout/toasts';
import { injectTexts } from '../../shared/language/current-language';
import type { ReasonQuestion } from '../../shared/layout/question-sheet';

export type SheetRequest =
  | { sheet: 'appointment'; purpose: Purpose }
  | { sheet: 'offer'; price?: number }
  | { sheet: 'document'; item: ItemName }
  | { sheet: 'report' };

const texts = {
  tooLarge: { en: 'The file is larger than 20 MB', ru: 'Файл больше 20 МБ' },
  sentAlready: { en: 'You have already sent this file', ru: 'Вы уже отправили этот файл' },
  sendAgain: { en: 'Send again', ru: 'Отправить ещё раз' },
};

/** Taken at the tap, before any question, so that the server refuses a decision on what has changed since. */
export const seenOf = ({ revision }: Deal): Seen => ({ revision });

const ACCEPTED = [...DOCUMENT_EXTENSIONS, 'jpeg', 'tiff'].map((extension) => `.${extension}`).join();

/** The open deal and its thread, kept fresh, for all the parts of the room. */
@Injectable()
export class DealRoom {
  private readonly api = inject(Api);
  private readonly downloads = inject(Downloads);
  private readonly documents = inject(Documents);
  private readonly dialogs = inject(Dialogs);
  private readonly picker = inject(FilePicker);
  private readonly toasts = inject(Toasts);
  private readonly t = injectTexts(texts);
  private readonly writes = injectRoomWrites(() => this.reload());
  private readonly uploading = injectWrite();
  private readonly downloading = injectWrite();
  private readonly uploadShare = signal(0);
  private readonly opened = signal<readonly string[]>([]);

  readonly id = signal('');
  readonly params = computed(() => ({ id: this.id() }));
  readonly sheets = new Subject<SheetRequest>();
  /** The viewer has made a proposal, which now has a card at the top of the room. */
  readonly proposed = new Subject<void>();
  /** The documents that the viewer has opened in this room. */
  readonly openedIds = this.opened.asReadonly();
  readonly disabled = this.writes.disabled;
  readonly change = this.writes.change;
  readonly cannotUpload = this.uploading.disabled;
  /** From 0 to 1 while a file is on its way. */
  readonly uploadProgress = computed(() => (this.uploading.busy() ? this.uploadShare() : undefined));

  readonly deal = injectRead(() => (this.id() ? this.api.call(dealsApi.get, { params: this.params() }) : null), {
    cache: () => ({ key: `deal ${this.id()}`, scope: 'private' }),
  });
  readonly thread = injectThread({
    id: this.id,
    endpoints: dealsApi,
    draftKey: computed(() => this.id() && `deal message ${this.id()}`),
    post: (text, { isNote, idempotencyKey }) =>
      this.api.call(
        dealsApi[isNote ? 'addNote' : 'sendMessage'],
        { params: this.params(), body: { text } },
        idempotencyKey,
      ),
    reload: () => this.reload(),
  });
  readonly booking = injectBooking(
    () => {
      const deal = this.deal.value();
      if (deal?.party !== 'seeker' || !deal.isListingPublished) return undefined;
      return { listingId: deal.listingId, venue: deal.listing, standingId: deal.viewing?.id };
    },
    () => this.reload(),
  );

  constructor() {
    rereadOnDealChange(this.reload, this.id);
  }

  readonly reload = (): Promise<unknown> => Promise.all([this.deal.reload(), this.thread.lines.reload()]);

  async changeWithReason(
    question: ReasonQuestion,
    request: (api: Api, reason: string) => Observable<unknown>,
  ): Promise<boolean> {
    const send = (reason: string, options: ReasonOptions): Promise<boolean> =>
      this.change((api) => request(api, reason), options);
    return (await this.dialogs.withReason(question, send)) === true;
  }

  /** Asks for a file, for a checklist item or else for the thread. */
  async upload(filing: Filing = {}): Promise<boolean> {
    const file = await this.picker.pick(ACCEPTED);
    return !!file && this.send(file, filing);
  }

  private async send(file: File, filing: Filing): Promise<boolean> {
    if (file.size > MAX_DOCUMENT_BYTES) {
      this.toasts.show(this.t().tooLarge);
      return false;
    }
    this.uploadShare.set(0);
    const request = { params: this.params(), query: filing };
    const document = await this.uploading.run(
      () => this.api.upload(dealsApi.uploadDocument, file, request, (share) => this.uploadShare.set(share)),
      { retry: () => this.send(file, filing) },
    );
    await this.reload();
    if (!document?.isRepeat) return document !== undefined;
    const { sentAlready: title, sendAgain: confirm } = this.t();
    return (
      (await this.dialogs.confirm({ title, message: file.name, confirm })) &&
      this.send(file, { ...filing, again: true })
    );
  }

  download(name: 'calendar' | 'dossier'): void {
    void this.downloading.run(() => this.downloads.download(dealsApi[name], { params: this.params() }), {
      retry: () => this.download(name),
    });
  }

  downloadViewing(id: string): void {
    void this.downloading.run(() => this.downloads.download(viewingsApi.calendar, { params: { id } }), {
      retry: () => this.downloadViewing(id),
    });
  }

  async openDocument(documentId: string): Promise<void> {
    const params = { ...this.params(), documentId };
    const isShown = await this.downloading.run(() => this.documents.open(dealsApi.document, { params }), {
      retry: () => this.openDocument(documentId),
    });
    if (isShown) this.opened.update((ids) => [...ids, documentId]);
  }
}
