import type * as PdfJs from 'pdfjs-dist';

export interface DrawnPage {
  picture: Blob;
  /** What a screen reader says in place of the picture. */
  words: string;
}

export interface Drawable {
  pageCount: number;
  draw: (pageNumber: number) => Promise<DrawnPage>;
  close?: () => Promise<void>;
}

/** In pixels: enough to read an A4 table's small print when zoomed in, whatever size the page claims. */
const LONGER_SIDE = 2400;

const asset = (path: string): string => new URL(`pdf/${path}`, document.baseURI).href;

async function drawPage(page: PdfJs.PDFPageProxy): Promise<DrawnPage> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: LONGER_SIDE / Math.max(width, height) });
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport }).promise;
  const picture = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', 0.92));
  if (!picture) throw new Error('The page has no size');
  const { items } = await page.getTextContent();
  page.cleanup();
  return { picture, words: items.map((item) => ('str' in item ? item.str : '')).join(' ') };
}

/**
 * Only pictures of the pages leave here, so a stranger's PDF brings no script, link or form into the app.
 * The library is an asset and not a chunk, or the service worker would fetch it for everybody.
 */
export async function openPdf(file: Blob): Promise<Drawable> {
  const library = (await import(/* @vite-ignore */ asset('reader.mjs'))) as typeof PdfJs;
  library.GlobalWorkerOptions.workerSrc = asset('worker.mjs');
  // The content security policy allows no WebAssembly, so scans are decoded by the script twins at `wasmUrl`.
  const loading = library.getDocument({ data: await file.arrayBuffer(), useWasm: false, wasmUrl: asset('') });
  const close = (): Promise<void> => loading.destroy();
  try {
    const pdf = await loading.promise;
    return { pageCount: pdf.numPages, draw: async (pageNumber) => drawPage(await pdf.getPage(pageNumber)), close };
  } catch (error) {
    await close();
    throw error;
  }
}
