import { Readable } from 'node:stream';
import { makeZip } from 'client-zip';
import type { Language } from '#shared/language/language';
import type { Actor } from '../../../shared/actor.ts';
import type { Download } from '../../../shared/download.ts';
import type { FileNeeds } from '../../files/save-file.ts';
import { selectDocuments, selectLines } from '../deal-state.ts';
import { dossierPage } from './dossier-page.ts';
import { dossierTexts } from './dossier-texts.ts';
import { readDeal } from '../reading.ts';

/** Documents are read one at a time as the archive is sent, so a large dossier takes little memory. */
export async function downloadDossier(
  { db, clock, store }: FileNeeds,
  actor: Actor,
  id: string,
  language: Language,
): Promise<Download> {
  const now = clock.now();
  const deal = await readDeal(db, actor, id, now);
  const lines = await selectLines(db, id).where('kind', '=', 'event').orderBy('seq').execute();
  const rows = await selectDocuments(db, id).orderBy('seq').execute();
  const documents = rows.map((row, index) => ({
    ...row,
    path: `documents/${String(index + 1).padStart(3, '0')} ${row.name}`,
  }));

  async function* entries(): AsyncGenerator<{ name: string; input: string | Buffer; lastModified: Date }> {
    yield { name: 'summary.html', input: dossierPage({ deal, lines, documents, now }, language), lastModified: now };
    for (const { path, fileId, createdAt } of documents) {
      yield { name: path, input: await store.get(fileId), lastModified: new Date(createdAt) };
    }
  }
  const name = `${dossierTexts.title[language]} ${id.slice(0, 8)}.zip`;
  return { body: Readable.from(makeZip(entries())), type: 'application/zip', name };
}
