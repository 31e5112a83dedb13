import type { Blob } from 'node:buffer';
import type { Stream } from 'node:stream';
import type { Feature } from 'write-excel-file/node';
import { getCellAddress } from 'write-excel-file/utility';

export interface Figure {
  value: number | string;
  format: string;
  type?: 'Formula';
  /** Previews on phones and Excel's protected view show this, since they do not calculate. */
  result?: number | string;
}

export type FigureRow = (string | number | Figure | null)[];

function withResults(xml: string, rows: FigureRow[] = []): string {
  const results = new Map(
    rows.flatMap((row, y) => row.map((cell, x) => [getCellAddress(y, x), typeof cell === 'object' && cell?.result])),
  );
  return xml.replace(/<c r="(\w+)"([^>]*)>(<f>[^<]*<\/f>)/g, (_, address: string, style: string, formula: string) => {
    const result = results.get(address);
    return `<c r="${address}"${style}${typeof result === 'string' ? ' t="str"' : ''}>${formula}<v>${String(result)}</v>`;
  });
}

/** Adds the two things that the writer has no option for. Neither may hold a user's text. */
export function namesAndResults(
  names: { name: string; cell: string }[],
  sheets: FigureRow[][],
): Feature<Stream | Buffer | Blob> {
  const defined = names.map(({ name, cell }) => `<definedName name="${name}">${cell}</definedName>`).join('');
  return {
    files: {
      transform: {
        'xl/workbook.xml': {
          transform: (xml) => xml.replace('<definedNames/>', () => `<definedNames>${defined}</definedNames>`),
        },
        'xl/worksheets/sheet{id}.xml': { transform: (xml, _, { sheetIndex }) => withResults(xml, sheets[sheetIndex]) },
      },
    },
  };
}
