import { computed, signal } from '@angular/core';
import { heicToJpeg } from '../../utils/heic';
import { openPdf, type Drawable } from './pdf';

const PDF = 'application/pdf';
const HEIC = 'image/heic';
const DRAWN_TYPES = [PDF, HEIC, 'image/jpeg', 'image/png', 'image/webp'];

export const canDraw = ({ type }: Blob): boolean => DRAWN_TYPES.includes(type);

async function drawImage(file: Blob): ReturnType<Drawable['draw']> {
  const picture = file.type === HEIC ? await heicToJpeg(file) : file;
  if (!picture) throw new Error('The picture is damaged');
  return { picture, words: '' };
}

/** A document's pages as pictures, drawn one at a time as the reader scrolls. */
export class DocumentPages {
  private readonly source: Promise<Drawable>;
  private isClosed = false;

  readonly items = signal<readonly { url: string; words: string }[]>([]);
  readonly count = signal(0);
  readonly loadingMore = signal(false);
  readonly moreFailed = signal(false);
  readonly loading = computed(() => this.items().length === 0 && !this.moreFailed());
  readonly hasMore = computed(() => this.items().length < this.count() && !this.moreFailed());

  constructor(file: Blob) {
    const image: Drawable = { pageCount: 1, draw: () => drawImage(file) };
    this.source = file.type === PDF ? openPdf(file) : Promise.resolve(image);
    this.loadMore();
  }

  readonly loadMore = (): void => {
    if (this.loadingMore()) return;
    this.loadingMore.set(true);
    this.drawNext()
      .catch(() => this.moreFailed.set(true))
      .finally(() => this.loadingMore.set(false));
  };

  private async drawNext(): Promise<void> {
    const { pageCount, draw } = await this.source;
    this.count.set(pageCount);
    const { picture, words } = await draw(this.items().length + 1);
    if (!this.isClosed) this.items.update((items) => [...items, { url: URL.createObjectURL(picture), words }]);
  }

  close(): void {
    this.isClosed = true;
    for (const { url } of this.items()) URL.revokeObjectURL(url);
    // A document that never opened has nothing to close.
    this.source.then(({ close }) => close?.()).catch(() => undefined);
  }
}
