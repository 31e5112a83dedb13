type Style = 'title' | 'paragraph' | 'note' | 'section' | 'clause' | 'point' | 'annex';

/** What a document is made of. `writeDocx` decides how each looks. */
export type Block =
  | { style: Style; text: string }
  | { style: 'columns'; left: readonly string[]; right: readonly string[] }
  | { style: 'table'; header: readonly string[]; rows: readonly (readonly string[])[] };

const styled =
  (style: Style) =>
  (text: string): Block => ({ style, text });

export const title = styled('title');
export const paragraph = styled('paragraph');
export const note = styled('note');
/** Word numbers these three itself, as 1, 1.1 and an act's own 1, so that a lawyer can add and remove them. */
export const section = styled('section');
export const clause = styled('clause');
export const point = styled('point');
/** Starts a page. */
export const annex = styled('annex');

/** Each line stands level with its neighbour, and all stay on one page. */
export function columns(left: readonly string[], right: readonly string[]): Block {
  return { style: 'columns', left, right };
}

export function table(header: readonly string[], rows: readonly (readonly string[])[]): Block {
  return { style: 'table', header, rows };
}
