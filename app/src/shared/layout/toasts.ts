import { inject, Injectable, Injector } from '@angular/core';
import type { ToastController } from '@ionic/angular/toast-controller';
import type { ToastButton } from '@ionic/core';
import { closeOutline } from 'ionicons/icons';
import { SECOND } from '#shared/time/durations';
import { commonTexts } from '../language/common-texts';
import { injectTexts } from '../language/current-language';

const READING_TIME_PER_CHARACTER = 60;
const TIME_TO_UNDO = 5 * SECOND;

interface Action {
  label: string;
  run: () => unknown;
}

const buttonFor = ({ label, run }: Action): ToastButton => ({ text: label, handler: () => void run() });

/** The header of the screen in front, unless a sheet is over it. */
function openHeader(): HTMLElement | undefined {
  if (document.querySelector('ion-modal.show-modal')) return undefined;
  const headers = document.querySelectorAll<HTMLElement>('kv-page > .header');
  return Array.from(headers).findLast((header) => !header.closest('.ion-page-hidden'));
}

/** Short messages, one at a time. */
@Injectable({ providedIn: 'root' })
export class Toasts {
  private readonly injector = inject(Injector);
  /** The first screen does not wait for it, but it is here before the network can go. */
  private readonly controller = import('@ionic/angular/toast-controller').then(({ ToastController }) =>
    this.injector.get(ToastController),
  );
  private readonly t = injectTexts(commonTexts);
  private shown?: { toast: Promise<HTMLIonToastElement>; topic: unknown };

  show(message: string, undo?: () => unknown): void {
    const duration = 3 * SECOND + message.length * READING_TIME_PER_CHARACTER + (undo ? TIME_TO_UNDO : 0);
    this.present({ message, duration, buttons: undo && [buttonFor({ label: this.t().undo, run: undo })] });
  }

  /** Stays until it is answered, replaced, or withdrawn by its `topic`, and so keeps clear of the header. */
  offer(message: string, action: Action, topic?: unknown): void {
    const close = { icon: closeOutline, role: 'cancel', htmlAttributes: { 'aria-label': this.t().close } };
    this.present({ message, buttons: [buttonFor(action), close], positionAnchor: openHeader() }, topic);
  }

  withdrawOffer(topic: unknown): void {
    if (this.shown?.topic === topic) this.dismiss();
  }

  private dismiss(): void {
    void this.shown?.toast.then((toast) => toast.dismiss());
    this.shown = undefined;
  }

  private present(options: Parameters<ToastController['create']>[0], topic?: unknown): void {
    this.dismiss();
    // At the top, a toast covers neither the bottom bar's buttons nor a field above the keyboard.
    const toast = this.controller
      .then((controller) => controller.create({ position: 'top', swipeGesture: 'vertical', ...options }))
      .then((created) => {
        void created.present();
        return created;
      });
    this.shown = { toast, topic };
  }
}
