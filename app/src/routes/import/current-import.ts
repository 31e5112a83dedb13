import { computed, effect, inject, Injectable, signal } from '@angular/core';
import { finalize, map, type Observable } from 'rxjs';
import { MAX_ARCHIVE_BYTES, MAX_IMPORT_BYTES, type Import, type ImportOptions } from '#shared/imports/import';
import { importsApi } from '#shared/imports/imports-api';
import { describeSweepingChange } from '#shared/imports/second-look';
import { SECOND } from '#shared/time/durations';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { injectWrite } from '../../services/api/write';
import { FilePicker } from '../../services/device/file-picker';
import { Dialogs } from '../../services/overlays/dialogs';
import { fieldOf } from '../../shared/forms/field-of';
import type { Field } from '../../shared/forms/form';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { attentionTexts } from './attention-texts';
import { importTexts } from './import-texts';

/** The user's latest import, and all that the screen's parts do to it. */
@Injectable()
export class CurrentImport {
  private readonly api = inject(Api);
  private readonly picker = inject(FilePicker);
  private readonly dialogs = inject(Dialogs);
  private readonly language = injectLanguage();
  private readonly t = injectTexts({ ...importTexts, ...attentionTexts });
  private readonly write = injectWrite();
  private readonly unsent = signal<ImportOptions | undefined>(undefined);

  readonly read = injectRead(() => this.api.call(importsApi.latest).pipe(map(({ latest }) => latest)));
  readonly value = this.read.value;
  readonly busy = this.write.busy;
  readonly disabled = this.write.disabled;
  /** How much of a file has been sent, while one is on its way. */
  readonly uploaded = signal<number | undefined>(undefined);
  /** Why the last file was not taken. It stays on screen, since it may say how to mend the file. */
  readonly refusal = signal<string | undefined>(undefined);
  readonly options = computed(() => this.unsent() ?? this.value()?.options ?? {});
  /** Rises whenever the rows may have become different. */
  readonly rowsVersion = signal(0);
  readonly isRunning = computed(() => this.value()?.state === 'writing' || this.value()?.state === 'submitting');

  constructor() {
    effect((onCleanup) => {
      if (!this.isRunning() || this.read.loading()) return;
      const timer = setTimeout(() => void this.read.reload(), SECOND);
      onCleanup(() => clearTimeout(timer));
    });
  }

  async chooseFile(): Promise<void> {
    await this.upload(await this.picker.pick('.xlsx,.xls,.xlsm,.ods,.csv,.tsv,.txt,.xml,.yrl'));
  }

  async upload(file: File | undefined): Promise<void> {
    await this.send(file, MAX_IMPORT_BYTES, (blob, onProgress) =>
      this.api.upload(importsApi.upload, blob, {}, onProgress),
    );
  }

  async chooseArchive({ id }: Import): Promise<void> {
    await this.send(await this.picker.pick('.zip'), MAX_ARCHIVE_BYTES, (blob, onProgress) =>
      this.api.upload(importsApi.addArchive, blob, { params: { id } }, onProgress),
    );
  }

  /** A choice made while an earlier one is being previewed is sent after it. */
  async changeOptions(change: ImportOptions): Promise<void> {
    // Read another way, a row may be taken for another listing than the one that was answered about.
    const keepsAnswers = Object.keys(change).every((name) => /^answer|Photos$/.test(name));
    const dropped = keepsAnswers ? {} : { answers: undefined, answerAll: undefined };
    this.unsent.set({ ...this.options(), ...dropped, ...change });
    if (!this.busy()) await this.sendOptions();
  }

  option<Name extends keyof ImportOptions>(name: Name): Field<ImportOptions[Name]> {
    return fieldOf(
      () => this.options()[name],
      (value) => void this.changeOptions({ [name]: value }),
    );
  }

  /** What the other source remembers takes the place of this one's choices. */
  async chooseSource(source: string): Promise<void> {
    const forgotten = {
      type: undefined,
      dealKind: undefined,
      rentUnit: undefined,
      city: undefined,
      columns: undefined,
      companyId: undefined,
    };
    await this.changeOptions({ ...forgotten, source });
  }

  async start({ id, state, secondLook }: Import): Promise<void> {
    if (state === 'preview' && secondLook) {
      const changes = secondLook.changes.map((change) => describeSweepingChange(change)[this.language()]);
      const message = [...changes, this.t().secondLookText].join('. ');
      if (!(await this.dialogs.confirm({ title: this.t().secondLook, message, confirm: this.t().confirm }))) return;
    }
    await this.show(() => this.api.call(importsApi.start, { params: { id }, body: { confirm: secondLook?.key } }));
  }

  async take(step: 'submit' | 'stop', { id }: Import): Promise<void> {
    await this.show(() => this.api.call(importsApi[step], { params: { id } }));
  }

  private async sendOptions(): Promise<void> {
    const [body, id] = [this.unsent(), this.value()?.id];
    if (!body || !id) return;
    await this.show(() => this.api.call(importsApi.change, { params: { id }, body }));
    if (this.unsent() === body) this.unsent.set(undefined);
    else await this.sendOptions();
  }

  private async send(
    file: File | undefined,
    maxBytes: number,
    request: (file: File, onProgress: (share: number) => void) => Observable<Import>,
  ): Promise<void> {
    if (!file) return;
    this.refusal.set(file.size > maxBytes ? this.t().tooLarge(maxBytes / 1024 / 1024) : undefined);
    if (this.refusal()) return;
    const sending = (): Observable<Import> => {
      this.uploaded.set(0);
      return request(file, (share) => this.uploaded.set(share)).pipe(finalize(() => this.uploaded.set(undefined)));
    };
    await this.show(sending, ({ message }) => {
      this.refusal.set(`${file.name}: ${message}`);
      return true;
    });
    await this.sendOptions();
  }

  private async show(request: () => Observable<Import>, onRefusal?: (failure: Error) => boolean): Promise<void> {
    const reply = await this.write.run(request, { retry: () => this.show(request, onRefusal), onRefusal });
    if (reply) this.read.set(reply);
    else await this.read.reload();
    this.rowsVersion.update((version) => version + 1);
  }
}
