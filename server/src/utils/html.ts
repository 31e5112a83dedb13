import escapeHtml from 'escape-html';

/** Markup that is safe to send. */
export class Html {
  readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }
}

type Piece = Html | string | number | null | undefined | false | readonly Piece[];

function markupOf(piece: Piece): string {
  if (piece instanceof Html) return piece.markup;
  if (typeof piece === 'string' || typeof piece === 'number') return escapeHtml(String(piece));
  return piece ? piece.map(markupOf).join('') : '';
}

/** A template in which every value stays text, unless it is itself `Html`. */
export function html(literals: TemplateStringsArray, ...pieces: Piece[]): Html {
  return new Html(String.raw({ raw: literals }, ...pieces.map(markupOf)));
}

/** Data in a page. With `<` escaped, nothing in it can end the element or open a comment. */
export function jsonScript(id: string, type: string, data: object): Html {
  const json = new Html(JSON.stringify(data).replaceAll('<', '\\u003c'));
  // prettier-ignore
  return html`<script id="${id}" type="${type}">${json}</script>`;
}
