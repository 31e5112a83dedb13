import type { Entry, KnownPlace, Sense } from '../sense.ts';
import { declensionsOf } from './declension.ts';
import { Spellings } from './spellings.ts';
import { tokensOf, type Token } from './tokens.ts';

interface Node {
  next?: Map<string, Node>;
  sense?: Sense;
}

export interface Match {
  length: number;
  sense: Sense;
}

/** Where both give the same part of a sense, the first wins. Their places are all kept. */
export function merged(first: Sense | undefined, second: Sense): Sense {
  if (!first) return second;
  const places = first.places && second.places && [...first.places, ...second.places];
  return { ...second, ...first, ...(places && { places }) };
}

/** A trie of wordings, whose edges are dictionary forms. */
export class Lexicon {
  readonly spellings = new Spellings();
  readonly #root: Node = {};
  /** Each form's dictionary forms, itself first. */
  readonly #lemmas = new Map<string, string[]>();

  addEntries(entries: readonly Entry[]): this {
    for (const [sense, wordings] of entries) {
      for (const wording of wordings.split(/,\s+/)) this.#add(wording, sense, { isName: false, isMendable: true });
    }
    return this;
  }

  addPlace(wording: string, place: KnownPlace): void {
    this.#add(wording.normalize('NFKC'), { places: [place] }, { isName: true, isMendable: !place.isMinor });
  }

  /** The longest wording that begins at a token. */
  match(tokens: readonly Token[], at: number): Match | undefined {
    let longest: Match | undefined;
    let nodes = [this.#root];
    for (let end = at; nodes.length > 0 && end < tokens.length; end++) {
      const lemmas = this.#lemmas.get(tokens[end]?.key ?? '');
      if (!lemmas) break;
      const reached: Node[] = [];
      let sense: Sense | undefined;
      for (const { next } of nodes) {
        for (const lemma of lemmas) {
          const node = next?.get(lemma);
          if (node) reached.push(node);
          if (node?.sense) sense = merged(sense, node.sense);
        }
      }
      if (sense) longest = { length: end - at + 1, sense };
      nodes = reached;
    }
    return longest;
  }

  #add(wording: string, sense: Sense, { isName, isMendable }: { isName: boolean; isMendable: boolean }): void {
    let node = this.#root;
    for (const { key, start } of tokensOf(wording)) {
      const isFixed = wording[start - 1] === '=';
      const lemma = isFixed ? `=${key}` : key;
      const isDeclined = this.#lemmas.get(key)?.includes(lemma) && (!isMendable || this.spellings.has(key));
      for (const form of isDeclined ? [] : isFixed ? [key] : declensionsOf(key, isName)) {
        const lemmas = this.#lemmas.get(form) ?? [];
        if (!lemmas.includes(lemma)) this.#lemmas.set(form, form === key ? [lemma, ...lemmas] : [...lemmas, lemma]);
        if (isMendable) this.spellings.add(form, form === key);
      }
      const child = node.next?.get(lemma) ?? {};
      (node.next ??= new Map<string, Node>()).set(lemma, child);
      node = child;
    }
    node.sense = merged(node.sense, sense);
  }
}
