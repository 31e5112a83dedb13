import { Component, ElementRef, inject, signal, viewChild } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { closeCircle, search } from 'ionicons/icons';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { SuggestionList } from '../../shared/suggestions/suggestion-list';
import { SuggestionsInput } from '../../shared/suggestions/suggestions-input';
import { describeReading, remarksOn } from './phrases/describe-reading';
import { PhraseSearch } from './phrases/phrase-search';
import { phraseTexts } from './phrases/phrase-texts';
import { injectSearchOptions, type SearchOption } from './phrases/search-options';
import { searchTexts } from './search-texts';

@Component({
  selector: 'kv-search-box',
  templateUrl: './search-box.html',
  styleUrl: './search-box.scss',
  imports: [IonIcon, SuggestionList, SuggestionsInput],
  providers: [PhraseSearch],
})
export class SearchBox {
  private readonly box = viewChild.required<ElementRef<HTMLInputElement>>('box');

  protected readonly phrase = inject(PhraseSearch);
  protected readonly language = injectLanguage();
  protected readonly t = injectTexts({ ...phraseTexts, title: searchTexts.title });
  protected readonly icons = { search, closeCircle };
  protected readonly isFocused = signal(false);
  protected readonly options = injectSearchOptions(this.isFocused);
  protected readonly describeReading = describeReading;
  protected readonly remarksOn = remarksOn;

  protected begin(): void {
    this.isFocused.set(true);
    void this.phrase.recent.load();
  }

  protected finish(): void {
    this.phrase.finish();
    this.box().nativeElement.blur();
  }

  protected choose(option: SearchOption): void {
    option.choose();
    this.box().nativeElement.blur();
  }
}
