import type PizZip from 'pizzip';

const [OPEN, CLOSE] = ['\ue000', '\ue001'];
const BLANK = /\ue000([^\ue000\ue001<]*)\ue001/g;
const TEXT_PARTS = /^word\/(document|header\d*|footer\d*|footnotes)\.xml$/;
const INNERMOST_RUN = /<w:r(?: [^>]*)?>(?:(?!<w:r[ >]).)*?<\/w:r>/gs;
/** Word wants a run's properties in the schema's order, in which these follow the highlight. */
const AFTER_HIGHLIGHT = /<w:(?:u|effect|bdr|shd|fitText|vertAlign|rtl|cs|em|lang)\b|$/;

/** Put in any text of a document, it comes out as `[what]` on yellow. */
export function blank(what: string): string {
  return OPEN + what + CLOSE;
}

/** A Word document cannot hold these, whoever typed them. */
export function printable(text: string): string {
  return text.replace(/(?!\n)[\p{Cc}\ufffe\uffff]/gu, ' ');
}

function markRun(run: string): string {
  const plain = /<w:rPr>(.*?)<\/w:rPr>/s.exec(run)?.[1] ?? '';
  const yellow = plain.replace(/<w:highlight [^>]*>/, '').replace(AFTER_HIGHLIGHT, '<w:highlight w:val="yellow"/>$&');
  const nextRun = (look: string): string => `</w:t></w:r><w:r><w:rPr>${look}</w:rPr><w:t xml:space="preserve">`;
  return run.replace(BLANK, (_, what: string) => `${nextRun(yellow)}[${what}]${nextRun(plain)}`);
}

/** Gives each blank a highlighted run of its own, and packs the document. */
export function packWithBlanks(zip: PizZip): Buffer {
  for (const part of zip.file(TEXT_PARTS)) zip.file(part.name, part.asText().replace(INNERMOST_RUN, markRun));
  return zip.generate({ type: 'nodebuffer', compression: 'DEFLATE' });
}
