import { addressWords, fullFormOf } from '#shared/places/streets';
import type { WordPattern } from '../conditions.ts';
import { formsOf, isAmong } from './word-forms.ts';

/** «склад в Казани» should find a text that says «Казань, склад», and «г. Казань» too. «без» and «не» are not here: they change the sense. */
const SMALL_WORDS = new Set('в во на у с со к по для под от до из за и или около возле рядом г м д'.split(' '));

function wordPattern(word: string, isLast: boolean): WordPattern {
  const forms = formsOf(word);
  if (forms.stems.length === 0 && !isLast) return word;
  let head = word;
  for (const form of [...forms.whole, ...forms.stems]) while (!form.startsWith(head)) head = head.slice(0, -1);
  return { head, accepts: (term) => (isLast && term.startsWith(word)) || isAmong(term, forms) };
}

/** Text without a word in it finds nothing. */
export function wordGroups(text: string): WordPattern[][] {
  const typed = addressWords(text);
  if (typed.length === 0) return [[]];
  const telling = typed.filter((word) => !SMALL_WORDS.has(word));
  const words = new Set(telling.length > 0 ? telling : typed);
  const finished = new Set(typed.slice(0, -1));
  return [...words].map((word) => {
    const [pattern, fullForm] = [wordPattern(word, !finished.has(word)), fullFormOf(word)];
    return fullForm ? [pattern, fullForm] : [pattern];
  });
}
