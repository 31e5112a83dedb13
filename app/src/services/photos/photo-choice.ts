import { inject, Injectable } from '@angular/core';
import { injectTexts } from '../../shared/language/current-language';
import { PhotoPicker, type PhotoOrigin } from '../device/photo-picker';
import { Drafts } from '../offline/drafts';
import { Choices } from '../overlays/choices';
import { RouteRecovery } from '../route-recovery';

const texts = {
  title: { en: 'Add photos', ru: 'Добавить фото' },
  camera: { en: 'Take a photo', ru: 'Сделать снимок' },
  gallery: { en: 'Choose from gallery', ru: 'Выбрать из галереи' },
};

/** Asks for the camera or the gallery, and opens it. */
@Injectable({ providedIn: 'root' })
export class PhotoChoice {
  private readonly picker = inject(PhotoPicker);
  private readonly choices = inject(Choices);
  private readonly drafts = inject(Drafts);
  private readonly recovery = inject(RouteRecovery);
  private readonly t = injectTexts(texts);

  async pick(limit: number, given?: PhotoOrigin): ReturnType<PhotoPicker['pick']> {
    const { title, ...labels } = this.t();
    const origin = given ?? (this.picker.hasCamera ? await this.choices.choose(title, labels) : 'gallery');
    if (!origin) return { files: [] };
    // Android may kill the app while the camera is open.
    await this.drafts.settled();
    return this.recovery.during(() => this.picker.pick(origin, limit));
  }
}
