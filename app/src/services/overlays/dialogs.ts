import { inject, Injectable, Injector } from '@angular/core';
import { Dialog } from '@capacitor/dialog';
import { ModalController } from '@ionic/angular/modal-controller';
import { commonTexts } from '../../shared/language/common-texts';
import { injectTexts } from '../../shared/language/current-language';
import { QuestionSheet, type Question, type ReasonQuestion } from '../../shared/layout/question-sheet';
import { isNative } from '../device/is-native';

@Injectable({ providedIn: 'root' })
export class Dialogs {
  private readonly injector = Injector.create({ providers: [ModalController], parent: inject(Injector) });
  private readonly modals = this.injector.get(ModalController);
  private readonly t = injectTexts(commonTexts);

  /** The system's dialog on a phone. A browser's has no title or button labels, so there it is a sheet. */
  async confirm(question: Question): Promise<boolean> {
    if (!isNative) return (await this.ask(question)) !== undefined;
    const { title, message, confirm } = question;
    const words = message ? { title, message } : { message: title };
    return (await Dialog.confirm({ ...words, okButtonTitle: confirm, cancelButtonTitle: this.t().cancel })).value;
  }

  askReason(question: ReasonQuestion): Promise<string | undefined> {
    return this.ask(question);
  }

  private async ask(question: Question | ReasonQuestion): Promise<string | undefined> {
    const sheet = await this.modals.create({
      component: QuestionSheet,
      componentProps: { question },
      cssClass: 'sheet',
      // A stray tap beside the sheet must not lose a typed reason.
      backdropDismiss: !('label' in question),
      htmlAttributes: { 'aria-label': question.title },
    });
    const dismissed = sheet.onDidDismiss<string>();
    await sheet.present();
    sheet.querySelector('textarea')?.focus();
    return (await dismissed).data;
  }
}
