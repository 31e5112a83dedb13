import { inject, Injectable } from '@angular/core';
import { ActionSheet, ActionSheetButtonStyle } from '@capacitor/action-sheet';
import { ActionSheetController } from '@ionic/angular/action-sheet-controller';
import { commonTexts } from '../../shared/language/common-texts';
import { injectTexts } from '../../shared/language/current-language';
import { isNative } from '../device/is-native';

/** A short list of things to do: the system's action sheet on a phone, Ionic's in a browser, where the plugin hangs. */
@Injectable({ providedIn: 'root' })
export class Choices {
  private readonly controller = inject(ActionSheetController);
  private readonly t = injectTexts(commonTexts);

  async choose<Name extends string>(title: string, labels: Record<Name, string>): Promise<Name | undefined> {
    const names = Object.keys(labels) as Name[];
    const { cancel } = this.t();
    if (isNative) {
      const options = [
        ...names.map((name) => ({ title: labels[name] })),
        { title: cancel, style: ActionSheetButtonStyle.Cancel },
      ];
      return names[(await ActionSheet.showActions({ title, options, cancelable: true })).index];
    }
    const buttons = [...names.map((name) => ({ text: labels[name], data: name })), { text: cancel, role: 'cancel' }];
    const sheet = await this.controller.create({ header: title, buttons });
    const dismissed = sheet.onWillDismiss<Name>();
    await sheet.present();
    return (await dismissed).data;
  }
}
