import { isDeepStrictEqual } from 'node:util';
import type { ImportOptions, ImportSummary, SourceChoices } from '#shared/imports/import';
import type { PriceTerms } from '#shared/price-requests/price-terms';
import type { KnownListing } from '../../cabinet/known-listings.ts';
import type { Atlas } from '../../city/atlas.ts';
import type { Agents } from '../agents.ts';
import { readApart, type ReadFile } from '../reading/read-apart.ts';
import { correctionsFor, isSameForm, mayHaveHeaders } from '../sources/choices.ts';
import type { KnownBuilding } from './group-rows.ts';
import { recogniseSource } from './recognise-source.ts';
import { kindOf, type SourceRecord } from '../sources/source-records.ts';

/** What an owner has, against which a file is read. The sources come latest first. */
export interface Holdings {
  listings: KnownListing[];
  sources: SourceRecord[];
  /** By listing, the terms that wait for a curator. */
  waitingTerms?: Map<string, PriceTerms>;
  agents?: Agents;
  buildings?: KnownBuilding[];
  /** The loaded cities, in which rows are located. */
  atlas?: Atlas;
}

export interface SourcedFile extends Pick<ImportSummary, 'remembered'> {
  file: ReadFile;
  options: ImportOptions;
  /** None when the file starts a new source. */
  source: SourceRecord | undefined;
}

/** A file as read with the options that were given, and no others. */
export interface FirstReading {
  bytes: Buffer;
  given: ImportOptions;
  file: ReadFile;
}

const SOURCES_TRIED = 3;

const stated = <Fields extends object>(fields: Fields): Fields =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Fields;

const readingChoices = ({ type, dealKind, rentUnit, city, columns }: ImportOptions): SourceChoices =>
  stated({
    type: type ?? undefined,
    dealKind: dealKind ?? undefined,
    rentUnit: rentUnit ?? undefined,
    city: city ?? undefined,
    columns,
  });

/**
 * Finds the file's source, and reads it again with what the owner chose for that source, unless they now choose otherwise.
 * Another source with the same headers lends what is true of headers: columns and units, but no type or city.
 */
export async function readAsRemembered(
  { bytes, given, file: first }: FirstReading,
  { listings, sources }: Holdings,
): Promise<SourcedFile> {
  let last = { file: first, options: given };
  async function readAs(from: SourceRecord | undefined, isOwn: boolean): Promise<Omit<SourcedFile, 'source'>> {
    const defaults = isOwn ? from?.defaults : { rentUnit: from?.defaults.rentUnit };
    const choices = readingChoices({ ...defaults, columns: correctionsFor(first.layouts, from?.tables ?? []) });
    const company = isOwn && from?.companyId ? { companyId: from.companyId } : {};
    const options = { ...choices, ...company, ...stated(given) };
    const isRead = isDeepStrictEqual(readingChoices(options), readingChoices(last.options));
    last = { options, file: isRead ? last.file : await readApart(bytes, options) };
    const inForce = Object.entries(choices).filter(([name, value]) =>
      isDeepStrictEqual(options[name as keyof SourceChoices], value),
    );
    const remembered = from && inForce.length > 0 ? { from: from.name, choices: Object.fromEntries(inForce) } : null;
    return { ...last, remembered };
  }

  if (given.source) {
    const source = sources.find(({ id }) => id === given.source);
    return { ...(await readAs(source, true)), source };
  }
  const ofKind = sources.filter(({ kind }) => kind === kindOf(first.format));
  const candidates = ofKind.map((source) => ({
    ...source,
    hasSameHeaders: mayHaveHeaders(source.tables, first.layouts),
  }));
  const alike = candidates.filter(({ hasSameHeaders }) => hasSameHeaders);

  // Premises are known by what was read, so each likely source is tried with its own choices.
  for (const tried of alike.length > 0 ? alike.slice(0, SOURCES_TRIED) : [undefined]) {
    const id = await recogniseSource((await readAs(tried, true)).file.rows, candidates, listings);
    const source = ofKind.find((each) => each.id === id);
    if (source) return { ...(await readAs(source, true)), source };
  }
  // One without listings, such as our own export's, has no ids to confuse.
  const inUse = new Set(listings.map(({ sourceId }) => sourceId));
  const ofForm = alike.filter(({ tables }) => isSameForm(tables, first.layouts));
  return { ...(await readAs(ofForm[0], false)), source: ofForm.find(({ id }) => !inUse.has(id)) };
}
