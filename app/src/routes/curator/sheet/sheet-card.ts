import { Component, computed, input, output, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { SheetItem } from '#shared/desk/contact-sheet';
import { formatFact } from '#shared/listings/fact-format';
import { factLabels } from '#shared/listings/fact-texts';
import { listingHeadline } from '#shared/listings/headline';
import { FACT_NAMES, type FactName } from '#shared/listings/listing-facts';
import { listingSummary } from '#shared/listings/listing-texts';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { galleryTexts } from '../../../shared/photos/gallery-texts';
import { Photo } from '../../../shared/photos/photo';
import { PhotoViewer } from '../../../shared/photos/photo-viewer';
import { sheetTexts } from './sheet-texts';

const PLACE: FactName[] = ['address', 'city', 'lat', 'lon', 'pointSource'];
const LEADING: FactName[] = [...PLACE, 'title', 'description', 'type', 'dealKind', 'areaM2', 'price', 'photos'];
const OTHER_FACTS = FACT_NAMES.filter((name) => !LEADING.includes(name));

/** All that a submission would publish, with nothing folded away. */
@Component({
  selector: 'kv-sheet-card',
  imports: [RouterLink, Photo, PhotoViewer],
  host: { class: 'card', '[class.accent]': 'ticked()' },
  styleUrl: './sheet-card.scss',
  template: `
    <label class="tick">
      <input type="checkbox" [checked]="ticked()" (change)="toggled.emit()" />
      <b class="user-text">{{ listing().title }}</b>
    </label>
    <div class="photos">
      @for (id of pictures(); track $index) {
        <button [attr.aria-label]="t().photo($index + 1, $count)" (click)="index.set($index); isOpen.set(true)">
          <kv-photo private [photoId]="id" />
        </button>
      }
    </div>
    <div>
      <p>
        <b>{{ headline().price }}</b>&ngsp;<span class="muted small">{{ headline().perM2 }}</span>
      </p>
      <p class="small">{{ summary() }}</p>
      <p class="small user-text">{{ headline().address }}</p>
    </div>
    <p class="small user-text">{{ listing().description }}</p>
    <p class="muted small user-text">{{ facts() }}</p>
    <p class="cluster">
      <span class="chip user-text">{{ item().supplier.name }}</span>
      @for (flag of item().flags; track $index) {
        <span class="chip waiting">{{ t()[flag.kind] }}</span>
      }
      <a class="link small" [routerLink]="['/curator/submissions', listing().id]">{{ t().inFull }}</a>
    </p>
    @defer (when isOpen(); prefetch on idle) {
      <kv-photo-viewer
        [(open)]="isOpen"
        [(index)]="index"
        [photoIds]="pictures()"
        [label]="listing().title"
        [private]="true"
      />
    }
  `,
})
export class SheetCard {
  private readonly language = injectLanguage();
  readonly item = input.required<SheetItem>();
  readonly ticked = input.required<boolean>();
  readonly toggled = output();

  protected readonly t = injectTexts({ ...sheetTexts, ...galleryTexts });
  protected readonly isOpen = signal(false);
  protected readonly index = signal(0);
  protected readonly listing = computed(() => this.item().listing);
  protected readonly pictures = computed(() => this.listing().photos.concat(this.listing().floorPlan ?? []));
  protected readonly headline = computed(() => listingHeadline(this.listing(), this.language()));
  protected readonly summary = computed(() => listingSummary(this.listing(), this.language()));
  protected readonly facts = computed(() => {
    const [listing, language] = [this.listing(), this.language()];
    return OTHER_FACTS.filter((name) => listing[name] !== null)
      .map((name) => `${factLabels[name][language]}: ${formatFact(name, listing, language)}`)
      .join(' · ');
  });
}
