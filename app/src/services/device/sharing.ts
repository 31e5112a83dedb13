import { inject, Injectable } from '@angular/core';
import { Share, type ShareOptions } from '@capacitor/share';
import { injectTexts } from '../../shared/language/current-language';
import { apiUrl } from './api-url';
import { Toasts } from '../../shared/layout/toasts';

const texts = { copied: { en: 'Link copied', ru: 'Ссылка скопирована' } };

@Injectable({ providedIn: 'root' })
export class Sharing {
  private readonly toasts = inject(Toasts);
  private readonly t = injectTexts(texts);

  /** Opens the share sheet, or copies the link where there is none. */
  async shareLink({ title, path }: { title: string; path: string }): Promise<void> {
    const url = apiUrl(path);
    if ((await Share.canShare()).value) return this.share({ title, url });
    try {
      await navigator.clipboard.writeText(url);
      this.toasts.show(this.t().copied);
    } catch {
      this.toasts.show(url);
    }
  }

  shareFile(uri: string): Promise<void> {
    return this.share({ files: [uri] });
  }

  private async share(options: ShareOptions): Promise<void> {
    try {
      await Share.share(options);
    } catch (error) {
      const { name, message } = error as Error;
      if (name !== 'AbortError' && !/cancel/i.test(message)) this.toasts.show(message);
    }
  }
}
