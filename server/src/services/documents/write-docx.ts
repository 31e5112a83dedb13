import {
  Document,
  Footer,
  Packer,
  PageNumber,
  Paragraph,
  Table,
  TableBorders,
  TableCell,
  TableRow,
  TextRun,
  type ILevelsOptions,
  type IParagraphOptions,
  type IRunOptions,
} from 'docx';
import PizZip from 'pizzip';
import { packWithBlanks, printable } from './blanks.ts';
import type { Block } from './blocks.ts';

/** Lengths are in twentieths of a point, and type sizes in halves. */
const MARGINS = { top: 1134, bottom: 1134, left: 1418, right: 850 };
const TEXT_WIDTH = 11_906 - MARGINS.left - MARGINS.right;
const INDENT = 567;
const SMALL = { size: 18, color: '555555' };

type Look = IParagraphOptions & { run?: IRunOptions };

const LOOKS: Record<Extract<Block, { text: string }>['style'], Look> = {
  title: { alignment: 'center', keepNext: true, spacing: { before: 200, after: 160 }, run: { bold: true, size: 26 } },
  paragraph: { alignment: 'both', indent: { firstLine: INDENT } },
  note: { alignment: 'both', run: SMALL },
  section: {
    alignment: 'center',
    keepNext: true,
    outlineLevel: 0,
    spacing: { before: 220, after: 100 },
    numbering: { reference: 'clauses', level: 0 },
    run: { bold: true },
  },
  clause: { alignment: 'both', numbering: { reference: 'clauses', level: 1 } },
  point: { alignment: 'both', numbering: { reference: 'points', level: 0 } },
  annex: { alignment: 'right', pageBreakBefore: true },
};

function paragraphOf(text: string, look: Look = {}): Paragraph {
  const lines = printable(text).split('\n');
  const children = lines.map((line, index) => new TextRun({ ...look.run, text: line, break: index > 0 ? 1 : 0 }));
  return new Paragraph({ widowControl: true, ...look, children });
}

function gridOf(count: number): Pick<ConstructorParameters<typeof Table>[0], 'width' | 'columnWidths' | 'layout'> {
  const columnWidths = Array.from({ length: count }, () => Math.floor(TEXT_WIDTH / count));
  return { width: { size: TEXT_WIDTH, type: 'dxa' }, columnWidths, layout: 'fixed' };
}

function elementOf(block: Block): Paragraph | Table {
  if (block.style === 'columns') {
    const { left, right } = block;
    const count = Math.max(left.length, right.length);
    const rows = Array.from({ length: count }, (_, index) => {
      const cellOf = (text = ''): TableCell =>
        new TableCell({ margins: { right: 200 }, children: [paragraphOf(text, { keepNext: index < count - 1 })] });
      return new TableRow({ cantSplit: true, children: [cellOf(left[index]), cellOf(right[index])] });
    });
    return new Table({ ...gridOf(2), borders: TableBorders.NONE, rows });
  }
  if (block.style !== 'table') return paragraphOf(block.text, LOOKS[block.style]);
  const rows = [block.header, ...block.rows].map((cells, index) => {
    const look: Look = {
      alignment: 'center',
      spacing: { before: 30, after: 30 },
      run: { size: 19, bold: index === 0 },
    };
    const children = cells.map((text) => new TableCell({ children: [paragraphOf(text, look)] }));
    return new TableRow({ cantSplit: true, children, ...(index === 0 && { tableHeader: true }) });
  });
  return new Table({ ...gridOf(block.header.length), rows });
}

function level(depth: number, text: string, firstLine: number): ILevelsOptions {
  return { level: depth, format: 'decimal', text, suffix: 'space', style: { paragraph: { indent: { firstLine } } } };
}

/** An A4 document in Russian. `footer` stands before the number of each page. */
export async function writeDocx(blocks: readonly Block[], footer = ''): Promise<Buffer> {
  const pageLine = new TextRun({
    ...SMALL,
    children: [`${footer} Стр. `, PageNumber.CURRENT, ' из ', PageNumber.TOTAL_PAGES],
  });
  const document = new Document({
    creator: 'Kvadrat',
    lastModifiedBy: 'Kvadrat',
    styles: {
      default: {
        document: {
          run: { font: 'Times New Roman', size: 22, language: { value: 'ru-RU' } },
          paragraph: { spacing: { after: 80 } },
        },
      },
    },
    numbering: {
      config: [
        { reference: 'clauses', levels: [level(0, '%1.', 0), level(1, '%1.%2.', INDENT)] },
        { reference: 'points', levels: [level(0, '%1.', INDENT)] },
      ],
    },
    sections: [
      {
        properties: { page: { margin: MARGINS } },
        footers: { default: new Footer({ children: [new Paragraph({ alignment: 'right', children: [pageLine] })] }) },
        children: blocks.map(elementOf),
      },
    ],
  });
  return packWithBlanks(new PizZip(await Packer.toBuffer(document)));
}
