import { inject, Injectable, Injector, type Type } from '@angular/core';
import { Dialog } from '@capacitor/dialog';
import { ModalController } from '@ionic/angular/modal-controller';
import { commonTexts } from '../../shared/language/common-texts';
import { injectTexts } from '../../shared/language/current-language';
import {
  QuestionSheet,
  type Question,
  type ReasonKeeper,
  type ReasonQuestion,
} from '../../shared/layout/question-sheet';
import type { WriteOptions } from '../api/write';
import { isNative } from '../device/is-native';
import { Drafts } from '../offline/drafts';

/** To be passed on to the write that sends a reason. */
export type ReasonOptions = Pick<WriteOptions, 'retry' | 'onRefusal'>;

@Injectable({ providedIn: 'root' })
export class Dialogs {
  private readonly injector = Injector.create({ providers: [ModalController], parent: inject(Injector) });
  private readonly modals = this.injector.get(ModalController);
  private readonly drafts = inject(Drafts);
  private readonly t = injectTexts(commonTexts);

  /** The system's dialog on a phone. A browser's has no title or button labels, so there it is a sheet. */
  async confirm(question: Question): Promise<boolean> {
    if (!isNative) return this.ask(question);
    const { title, message, confirm } = question;
    const words = message ? { title, message } : { message: title };
    return (await Dialog.confirm({ ...words, okButtonTitle: confirm, cancelButtonTitle: this.t().cancel })).value;
  }

  /**
   * Asks for a reason and sends it. After a failure the sheet stays, with the text. If the record has changed, the sheet
   * gives way to it, and the text is there the next time. Gives the reply, if there was one.
   */
  async withReason<Reply>(
    question: ReasonQuestion,
    send: (reason: string, options: ReasonOptions) => Promise<Reply | undefined>,
  ): Promise<Reply | undefined> {
    const key = `reason ${question.subject}`;
    let hasChanged = false;
    const onRefusal: ReasonOptions['onRefusal'] = ({ status }) => {
      hasChanged = status === 409;
      return false;
    };
    let sending: Promise<Reply | undefined> | undefined;
    await this.ask(question, {
      earlier: (await this.drafts.load<string>(key)) ?? '',
      keep: (typed) => (typed ? this.drafts.save(key, typed) : this.drafts.remove(key)),
      send: async (reason, retry) => {
        sending = send(reason, { retry, onRefusal });
        return Boolean(await sending) || hasChanged;
      },
    });
    // The sheet may have been closed while the reason was on its way.
    const reply = await sending;
    if (reply) this.drafts.remove(key);
    return reply;
  }

  private ask(question: Question | ReasonQuestion, keeper?: ReasonKeeper): Promise<boolean> {
    // A stray tap beside the sheet must not lose a typed reason.
    return this.show(QuestionSheet, { question, keeper }, question.title, { backdropDismiss: !('label' in question) });
  }

  /** Shows a sheet that belongs to no screen. Resolves when it has closed, with whether the user went ahead. */
  async show(
    component: Type<unknown>,
    inputs: object,
    label: string,
    { backdropDismiss = true } = {},
  ): Promise<boolean> {
    const sheet = await this.modals.create({
      component,
      componentProps: { ...inputs },
      cssClass: 'sheet',
      backdropDismiss,
      htmlAttributes: { 'aria-label': label },
    });
    const dismissed = sheet.onDidDismiss<boolean>();
    await sheet.present();
    sheet.querySelector('textarea')?.focus();
    return (await dismissed).data === true;
  }
}
