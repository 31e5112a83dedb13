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

  constructor(name: string, line: number) {
    this.name = name;
    this.line = line;
  }

  add(path: string, raw: string): void {
    const text = raw.trim() && plainText(raw.slice(0, MAX_CELL_LENGTH));
    if (!text) return;
    const known = this.#texts.get(path);
    if (known) known.push(text);
    else this.#texts.set(path, [text]);
  }

  all(path: string): string[] {
    return this.#texts.get(path) ?? [];
  }

  /** The first text at this path, or `''`. */
  text(path: string): string {
    return this.#texts.get(path)?.[0] ?? '';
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
  const open: { path: string; text: string }[] = [];
  let take: ((item: XmlItem) => void) | undefined;
  let item = new XmlItem('', 1);
  let line = 1;
  let counted = 0;

  const parser: Parser = new Parser(
    {
      onopentag(tag, attributes) {
        const name = tag.toLowerCase().replace(/^.*:/, '');
        if (open.length === MAX_DEPTH) throw unreadable(cutShort(line));
        if (open.length === 0) take = readerFor(name);
        if (open.length === 1) {
          line += xml.slice(counted, parser.startIndex).split('\n').length - 1;
          counted = parser.startIndex;
          item = new XmlItem(name, line);
        }
        const parent = open.at(-1)?.path;
        const path = open.length < 2 ? '' : parent ? `${parent}/${name}` : name;
        for (const [key, value] of Object.entries(attributes)) item.add(`${path}@${key.toLowerCase()}`, value);
        open.push({ path, text: '' });
      },
      ontext(text) {
        const element = open.at(-1);
        if (element && open.length > 2) element.text += text;
      },
      onclosetag(_, isImplied) {
        const { path, text } = open.pop() ?? { path: '', text: '' };
        const parent = open.at(-1);
        const isSelfClosing = xml[parser.endIndex - 1] === '/';
        if (open.length < 2 && isImplied && !isSelfClosing) throw unreadable(cutShort(line));
        if (open.length === 1) take?.(item);
        // Markup left bare in a description still belongs to its text.
        else if (parent && path.startsWith('description/')) parent.text += `\n${text}`;
        else if (path) item.add(path, text);
      },
    },
    { xmlMode: true },
  );
  parser.end(xml);
}
