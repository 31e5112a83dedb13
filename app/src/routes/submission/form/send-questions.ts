import { inject, Injectable } from '@angular/core';
import { catchError, firstValueFrom, of } from 'rxjs';
import { CHECK_KINDS, checksSurviving } from '#shared/listings/checks';
import { checkNames, labelsOf } from '#shared/listings/fact-texts';
import { placesApi } from '#shared/places/places-api';
import { differsOnlyInTerms } from '#shared/price-requests/price-terms';
import { Api } from '../../../services/api/api';
import { Dialogs } from '../../../services/overlays/dialogs';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { formTexts } from './form-texts';
import { ListingEditor, type Purpose } from './listing-editor';

/** What an owner is asked before a valid form is sent. Most are asked nothing. */
@Injectable()
export class SendQuestions {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly editor = inject(ListingEditor);
  private readonly language = injectLanguage();
  private readonly checkNames = injectTexts(checkNames);
  private readonly t = injectTexts(formTexts);

  async areAgreed(purpose: Purpose): Promise<boolean> {
    if (purpose === 'review' && !((await this.keepsPlace()) && (await this.agreesToReview()))) return false;
    return this.keepsOwnValues();
  }

  private async keepsOwnValues(): Promise<boolean> {
    const labels = labelsOf(this.editor.clashes(), this.language());
    const { clashTitle: title, clashWarning, sendMine: confirm } = this.t();
    return labels.length === 0 || this.dialogs.confirm({ title, message: clashWarning(labels), confirm });
  }

  /** A question and not a refusal, since a village may bear a distant city's name. */
  private async keepsPlace(): Promise<boolean> {
    const { address, city, lat, lon } = this.editor.form.value();
    if (lat === null || lon === null) return true;
    const asked = this.api.call(placesApi.describe, { query: { lat, lon, address, city } });
    // Whatever stops this request stops the submission too, which explains it.
    const place = await firstValueFrom(asked.pipe(catchError(() => of(undefined))));
    if (!place?.isInServiceArea) return true;
    const { placeTitle: title, sendAnyway: confirm, ...t } = this.t();
    const faults = [
      place.distant.address && t.distantAddress(place.distant.address, place.city),
      place.distant.city && t.distantCity(place.distant.city, place.city),
    ].filter(Boolean);
    return faults.length === 0 || this.dialogs.confirm({ title, message: faults.join(' '), confirm });
  }

  private async agreesToReview(): Promise<boolean> {
    const published = this.editor.base();
    if (published?.status !== 'published') return true;
    const { reviseTitle: title, reviseWarning, ticksLost, onlyTerms, revise: confirm } = this.t();
    const kept = checksSurviving(published, this.editor.form.value());
    const lost = CHECK_KINDS.filter((kind) => published.checks[kind] && !kept[kind]).map(
      (kind) => this.checkNames()[kind],
    );
    const advice = [
      lost.length > 0 && ticksLost(lost),
      differsOnlyInTerms(published, this.editor.form.value()) && onlyTerms,
    ];
    return this.dialogs.confirm({ title, message: [reviseWarning, ...advice].filter(Boolean).join(' '), confirm });
  }
}
