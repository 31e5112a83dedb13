import { compile } from 'html-to-text';
import { Parser } from 'htmlparser2';
import { Refusal } from '#shared/http/refusal';
import type { Text } from '#shared/language/language';
import { plainText } from '../../../utils/plain-text.ts';
import { MAX_CELL_LENGTH } from './cell.ts';

const MAX_DEPTH = 40;

/** A child of the root: the texts inside it by lower-case path, such as `price/value` or `images/image@url`. */
export class XmlItem {
  readonly name: string;
  readonly line: number;
  readonly #texts = new Map<string, string[]>();
  readonly #groups = new Map<string, Record<string, string>[]>();
  /** Every text in the file's order, and without a text, the end of each group. */
  readonly #sequence: { path: string; text?: string }[] = [];
  /** Paths as the file spells them, until they are asked for. */
  readonly #unread = new Map<string, string>();

  constructor(name: string, line: number) {
    this.name = name;
    this.line = line;
  }

  add(spelling: string, raw: string): void {
    const text = raw.trim() && plainText(raw.slice(0, MAX_CELL_LENGTH));
    if (!text) return;
    const path = spelling.toLowerCase();
    this.#sequence.push({ path, text });
    const known = this.#texts.get(path);
    if (known) known.push(text);
    else this.#texts.set(path, [text]);
    if (!path.includes('@')) this.#unread.set(path, spelling);
  }

  all(path: string): string[] {
    this.#unread.delete(path);
    return this.#texts.get(path) ?? [];
  }

  /** The first text at this path, or `''`. */
  text(path: string): string {
    return this.all(path)[0] ?? '';
  }

  /** Each repeat of an element, such as `location/metro`, with the texts of its own children. */
  groups(path: string): Record<string, string>[] {
    for (const unread of this.#unread.keys()) if (unread.startsWith(`${path}/`)) this.#unread.delete(unread);
    return this.#groups.get(path) ?? [];
  }

  /** For each of `groups(path)`, the texts that lie deeper in it, at `inner`. */
  allIn(path: string, inner: string): string[][] {
    const repeats: string[][] = [[]];
    for (const { path: at, text } of this.#sequence) {
      if (text === undefined && at === path) repeats.push([]);
      else if (text !== undefined && at === `${path}/${inner}`) repeats.at(-1)?.push(text);
    }
    return repeats.slice(0, -1);
  }

  addGroup(spelling: string, children: Record<string, string>): void {
    const path = spelling.toLowerCase();
    this.#sequence.push({ path });
    const known = this.#groups.get(path);
    if (known) known.push(children);
    else this.#groups.set(path, [children]);
  }

  unreadTags(): Iterable<string> {
    return this.#unread.values();
  }
}

const htmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: MAX_DEPTH },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
  ],
});

/** Portals allow a little HTML in descriptions. */
export function withoutHtml(text: string): string {
  return /<\/?[a-z][^<>]*>|&(\w+|#\d+);/i.test(text) ? plainText(htmlToText(text)).replace(/\n{3,}/g, '\n\n') : text;
}

const unreadable = (text: Text): Refusal => new Refusal('import_unreadable', { text });

const cutShort = (line: number): Text => ({
  en: `The XML is cut short or broken after line ${line}. Export it again`,
  ru: `XML оборван или повреждён после строки ${line}. Выгрузите его заново`,
});

const DECLARES_ENTITIES: Text = {
  en: 'The XML declares entities (<!ENTITY>), which feeds do not need. Remove its DOCTYPE',
  ru: 'В XML объявлены сущности (<!ENTITY>), в фидах они не нужны. Удалите из него DOCTYPE',
};

/** Hands over each child of the root as it ends, so a feed is never held as a tree. `xml` has `\n` for line ends. */
export function readXml(xml: string, readerFor: (root: string) => (item: XmlItem) => void): void {
  if (/<!ENTITY\s/.test(xml)) throw unreadable(DECLARES_ENTITIES);
  const open: { path: string; text: string; children?: Record<string, string> }[] = [];
  let take: ((item: XmlItem) => void) | undefined;
  let item = new XmlItem('', 1);
  let line = 1;
  let counted = 0;

  const parser: Parser = new Parser(
    {
      onopentag(tag, attributes) {
        const name = tag.replace(/^.*:/, '');
        if (open.length === MAX_DEPTH) throw unreadable(cutShort(line));
        if (open.length === 0) take = readerFor(name.toLowerCase());
        if (open.length === 1) {
          line += xml.slice(counted, parser.startIndex).split('\n').length - 1;
          counted = parser.startIndex;
          item = new XmlItem(name.toLowerCase(), line);
        }
        const parent = open.at(-1)?.path;
        const path = open.length < 2 ? '' : parent ? `${parent}/${name}` : name;
        for (const [key, value] of Object.entries(attributes)) item.add(`${path}@${key}`, value);
        open.push({ path, text: '' });
      },
      ontext(text) {
        const element = open.at(-1);
        if (element && open.length > 2) element.text += text;
      },
      onclosetag(tag, isImplied) {
        const { path, text, children } = open.pop() ?? { path: '', text: '' };
        const parent = open.at(-1);
        const isSelfClosing = xml.startsWith('/>', parser.endIndex - 1);
        if (open.length < 2 && isImplied && !isSelfClosing) throw unreadable(cutShort(line));
        if (open.length === 1) take?.(item);
        // Markup left bare in a description still belongs to its text.
        else if (parent && /^description\//i.test(path)) parent.text += `\n${text}`;
        else if (parent && path) {
          item.add(path, text);
          if (children) item.addGroup(path, children);
          else if (open.length > 2)
            (parent.children ??= {})[tag.toLowerCase().replace(/^.*:/, '')] = plainText(text.slice(0, MAX_CELL_LENGTH));
        }
      },
    },
    { xmlMode: true },
  );
  parser.end(xml);
}
