import { Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { ImportRow } from '#shared/imports/import';
import { importFieldNames } from '#shared/imports/import-fields';
import { EMPTY_FACTS } from '#shared/listings/listing-facts';
import { listingSummary } from '#shared/listings/listing-texts';
import { screens } from '#shared/site/screens';
import { injectLanguage, injectTexts } from '../language/current-language';
import { PricePipe, TextPipe } from '../language/pipes';
import { FactChanges } from './fact-changes';
import { rowTexts, outcomeNames } from './row-texts';

@Component({
  selector: 'kv-import-row',
  imports: [RouterLink, PricePipe, TextPipe, FactChanges],
  templateUrl: './import-row.html',
  styleUrl: './import-row.scss',
})
export class ImportRowView {
  private readonly language = injectLanguage();
  readonly row = input.required<ImportRow>();
  protected readonly t = injectTexts(rowTexts);
  protected readonly fieldNames = injectTexts(importFieldNames);
  protected readonly outcomeNames = outcomeNames;
  protected readonly screens = screens;

  protected readonly place = computed(() => {
    const { sheet, line, externalId } = this.row();
    return [sheet, `${this.t().line} ${line}`, externalId && `ID ${externalId}`].filter(Boolean).join(' · ');
  });

  protected readonly summary = computed(() => {
    const { listing, photoCount } = this.row();
    const photos = photoCount > 0 && this.t().photoCount(photoCount);
    return [listingSummary({ ...EMPTY_FACTS, ...listing }, this.language()), listing.address, photos]
      .filter(Boolean)
      .join(' · ');
  });
}
