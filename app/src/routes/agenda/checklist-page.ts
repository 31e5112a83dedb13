import { Component, computed, effect, inject, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { checkmark, close } from 'ionicons/icons';
import { shortlistsApi } from '#shared/shortlists/shortlists-api';
import { screens } from '#shared/site/screens';
import { BUSINESS_PROFILES, BUSINESSES, type Business } from '#shared/trust/business-profiles';
import { CHECKPOINTS, checkpointsOf, MAX_FINDINGS_TEXT, type Checkpoint } from '#shared/viewings/viewing-checklist';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { Connectivity } from '../../services/device/connectivity';
import { Dialogs } from '../../services/overlays/dialogs';
import type { ViewingNote } from '../../services/viewings/viewing-note';
import { ViewingNotes } from '../../services/viewings/viewing-notes';
import { ChipsField } from '../../shared/forms/chips-field';
import { fieldOf } from '../../shared/forms/field-of';
import { focusFirstProblem } from '../../shared/forms/form';
import { SelectField } from '../../shared/forms/select-field';
import { TextField } from '../../shared/forms/text-field';
import { injectTexts } from '../../shared/language/current-language';
import { TextPipe } from '../../shared/language/pipes';
import { Page } from '../../shared/layout/page';
import { PhotoEditor } from '../../shared/photos/photo-editor';
import { EmptyState } from '../../shared/states/empty-state';

const texts = {
  title: { en: 'Viewing checklist', ru: 'Чек-лист просмотра' },
  business: { en: 'What are the premises for?', ru: 'Для чего помещение?' },
  fine: { en: 'In order', ru: 'В порядке' },
  problem: { en: 'A problem', ru: 'Есть проблема' },
  notes: { en: 'Notes', ru: 'Заметки' },
  tooLong: { en: 'Keep it within 3,000 characters', ru: 'Не больше 3000 знаков' },
  photos: { en: 'Photos', ru: 'Фотографии' },
  shortlist: { en: 'Shortlist', ru: 'Подборка' },
  kept: {
    en: 'It is kept on this device, and needs no connection. The shortlist’s members will see it. If its link shows notes, the text will be there too.',
    ru: 'Всё сохраняется на устройстве, связь не нужна. Заметки увидят участники подборки, а если её ссылка показывает заметки — текст появится и там.',
  },
  send: { en: 'Add to the shortlist', ru: 'Добавить в подборку' },
  sending: { en: 'Sending', ru: 'Отправляем' },
  queued: { en: 'It will be sent once you are online', ru: 'Отправим, когда появится связь' },
  queuedHint: { en: 'You can leave this screen.', ru: 'С этого экрана можно уйти.' },
  edit: { en: 'Go on editing', ru: 'Вернуться к заметкам' },
  sent: { en: 'Added to the shortlist', ru: 'Добавлено в подборку' },
  sentHint: { en: 'The premises are marked as viewed.', ru: 'Помещение отмечено как просмотренное.' },
  openList: { en: 'Open the shortlist', ru: 'Открыть подборку' },
  more: { en: 'Add more notes', ru: 'Дописать ещё' },
  clear: { en: 'Delete these notes', ru: 'Удалить заметки' },
};

@Component({
  selector: 'kv-checklist-page',
  imports: [ChipsField, EmptyState, IonIcon, Page, PhotoEditor, RouterLink, SelectField, TextField, TextPipe],
  templateUrl: './checklist-page.html',
  styles: `
    .list-row {
      gap: 6px;
      padding-block: 6px;
      padding-right: 10px;
    }
    .grow {
      overflow-wrap: anywhere;
    }
    .icon-btn {
      background-color: var(--kv-field);
      color: var(--kv-muted);
    }
    .fine[aria-pressed='true'] {
      background-color: var(--kv-done);
      color: var(--kv-surface);
    }
    .problem[aria-pressed='true'] {
      background-color: var(--kv-danger);
      color: var(--kv-surface);
    }
  `,
})
export class ChecklistPage {
  readonly listingId = input.required<string>();
  /** This and the next come with the link, since there may be no connection to ask for them. */
  readonly name = input<string>();
  readonly likely = input<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly shortlists = injectRead(
    () => this.api.call(shortlistsApi.list, { query: { listingId: this.listingId() } }),
    {
      cache: () => ({ key: `shortlists for ${this.listingId()}`, scope: 'private' }),
    },
  );

  protected readonly t = injectTexts(texts);
  protected readonly screens = screens;
  protected readonly icons = { checkmark, close };
  protected readonly checkpoints = CHECKPOINTS;
  protected readonly maxLength = MAX_FINDINGS_TEXT;
  protected readonly online = inject(Connectivity).online;
  protected readonly opened = signal<ViewingNote | undefined>(undefined);
  protected readonly photoFailure = computed(
    () =>
      this.opened()
        ?.photos.photos()
        .find(({ failure }) => failure)?.failure,
  );
  protected readonly businesses = BUSINESSES.map((value) => ({ value, label: BUSINESS_PROFILES[value].name }));
  protected readonly points = computed(() => checkpointsOf(this.opened()?.draft().business ?? 'office'));
  protected readonly lists = computed(
    () => this.shortlists.value()?.items.map(({ id, name }) => ({ value: id, label: name })) ?? [],
  );
  protected readonly business = fieldOf<unknown>(
    () => this.opened()?.draft().business,
    (business) => this.opened()?.change({ business: business as Business }),
  );
  protected readonly text = fieldOf<string | null | undefined>(
    () => this.opened()?.draft().text,
    (text) => this.opened()?.change({ text: text ?? '' }),
    () => ((this.opened()?.draft().text.length ?? 0) > MAX_FINDINGS_TEXT ? texts.tooLong : undefined),
  );
  protected readonly shortlist = fieldOf<unknown>(
    () => this.chosenList(),
    (id) => this.opened()?.change({ shortlistId: id as string }),
  );
  private readonly chosenList = computed(() => {
    const items = this.shortlists.value()?.items ?? [];
    return this.opened()?.draft().shortlistId ?? (items.find(({ held }) => held) ?? items[0])?.id;
  });

  constructor() {
    const notes = inject(ViewingNotes);
    effect(() => {
      const business = BUSINESSES.find((each) => each === this.likely()) ?? 'office';
      void notes
        .open({ listingId: this.listingId(), title: this.name() ?? '', business })
        .then((note) => this.opened.set(note));
    });
  }

  /** A second tap takes the mark back. */
  protected mark(note: ViewingNote, point: Checkpoint, isFine: boolean): void {
    const { marks } = note.draft();
    note.change({ marks: { ...marks, [point]: marks[point] === isFine ? undefined : isFine } });
  }

  protected send(note: ViewingNote): void {
    if (this.text.problem()) {
      focusFirstProblem();
      return;
    }
    note.change({ shortlistId: this.chosenList() });
    note.send();
  }

  protected async clear(note: ViewingNote): Promise<void> {
    const { clear } = this.t();
    if (await this.dialogs.confirm({ title: `${clear}?`, confirm: clear, danger: true })) note.clear();
  }
}
