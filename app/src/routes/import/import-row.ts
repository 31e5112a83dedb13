import { Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { ImportRow } from '#shared/imports/import';
import { importFieldNames } from '#shared/imports/import-fields';
import { formatFact } from '#shared/listings/fact-format';
import { factLabels } from '#shared/listings/fact-texts';
import { EMPTY_FACTS, type FactName } from '#shared/listings/listing-facts';
import { listingSummary } from '#shared/listings/listing-texts';
import { screens } from '#shared/site/screens';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { PricePipe, TextPipe } from '../../shared/language/pipes';
import { importTexts, outcomeNames } from './import-texts';

const LONGEST_CHANGE = 80;
const brief = (text: string): string => (text.length > LONGEST_CHANGE ? `${text.slice(0, LONGEST_CHANGE)}…` : text);

@Component({
  selector: 'kv-import-row',
  imports: [RouterLink, PricePipe, TextPipe],
  templateUrl: './import-row.html',
  styleUrl: './import-row.scss',
})
export class ImportRowView {
  private readonly language = injectLanguage();
  readonly row = input.required<ImportRow>();
  protected readonly t = injectTexts(importTexts);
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

  protected readonly changes = computed(() => {
    const { before, listing, photoCount } = this.row();
    const language = this.language();
    return (Object.keys(before) as FactName[]).map((name) => ({
      label: factLabels[name][language],
      from: brief(formatFact(name, { dealKind: listing.dealKind, ...before }, language)),
      to: name === 'photos' ? this.t().photoCount(photoCount) : brief(formatFact(name, listing, language)),
    }));
  });
}
