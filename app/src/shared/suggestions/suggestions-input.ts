import { Directive, input } from '@angular/core';
import type { SuggestionList } from './suggestion-list';

type List = Pick<SuggestionList, 'id' | 'isOpen' | 'isWanted' | 'activeId' | 'onKey'>;

/** Makes an input the combobox of a `kv-suggestion-list`. */
@Directive({
  selector: 'input[kvSuggestions]',
  host: {
    role: 'combobox',
    autocomplete: 'off',
    'aria-autocomplete': 'list',
    '[attr.aria-controls]': 'kvSuggestions().id',
    '[attr.aria-expanded]': 'kvSuggestions().isOpen()',
    '[attr.aria-activedescendant]': 'kvSuggestions().activeId()',
    '(focus)': 'kvSuggestions().isWanted.set(true)',
    '(click)': 'kvSuggestions().isWanted.set(true)',
    '(input)': 'kvSuggestions().isWanted.set(true)',
    '(blur)': 'kvSuggestions().isWanted.set(false)',
    '(keydown)': 'kvSuggestions().onKey($event)',
  },
})
export class SuggestionsInput {
  readonly kvSuggestions = input.required<List>();
}
