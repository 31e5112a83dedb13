import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Deal } from '#shared/deals/deal';
import { termsIn } from '#shared/deals/offer';
import { EMPTY_FACTS } from '#shared/listings/listing-facts';
import type { Settings } from '../../shared/settings.ts';
import { messageOf } from '../../utils/errors.ts';
import { fillTemplate, tagsOf, type Tag, type TemplateValues } from '../documents/docx-template.ts';
import { writeDocx } from '../documents/write-docx.ts';
import { contractValues, type ContractFacts } from './contract-values.ts';
import { LEASE } from './templates/lease.ts';
import { SALE } from './templates/sale.ts';

type Kind = Deal['kind'];
type Templates = Partial<Record<Kind, Buffer>>;
type TemplateSettings = Pick<Settings, 'CONTRACT_TEMPLATES_DIR'>;

export const TEMPLATE_FILES = { rent: 'lease.docx', purchase: 'sale.docx' } as const;
export const KINDS = ['rent', 'purchase'] as const;

const REQUIRED_TAGS = ['draftNotice', 'price'];

const builtIn: Partial<Record<Kind, Promise<Buffer>>> = {};
const loaded = new Map<string, Templates>();

/** Ours are templates like an operator's, so theirs can start as a copy. */
export function builtInTemplate(kind: Kind): Promise<Buffer> {
  return (builtIn[kind] ??= writeDocx(kind === 'rent' ? LEASE : SALE, 'Проект для проверки юристом.'));
}

function sampleValues(kind: Kind): TemplateValues {
  const listing = { ...EMPTY_FACTS, type: 'office', dealKind: 'rent', lat: 0, lon: 0, areaM2: 1, price: 1 } as const;
  const terms = termsIn({ price: 1, termMonths: 1 });
  return contractValues({ kind, listing, terms, details: {}, hasLostParts: false, now: new Date(0) });
}

function problemOf({ name, use }: Tag, values: TemplateValues): string | undefined {
  if (use === 'markup') return `{@${name}} would let users' text become markup`;
  if (!Object.hasOwn(values, name)) return `{${name}} is not a tag of this contract`;
  const isText = typeof values[name] === 'string';
  if (isText === (use === 'text')) return undefined;
  return isText ? `{${name}} is text, and cannot open a section` : `{${name}} must be written {#${name}}…{/${name}}`;
}

/** Throws with everything that is wrong. */
export function checkTemplate(kind: Kind, template: Buffer): void {
  const [tags, sample] = [tagsOf(template), sampleValues(kind)];
  const values = { ...sample, ...(sample.schedule as TemplateValues[] | undefined)?.[0] };
  const lacking = REQUIRED_TAGS.filter((name) => !tags.some((tag) => tag.name === name));
  const problems = [
    ...tags.flatMap((tag) => problemOf(tag, values) ?? []),
    ...lacking.map((name) => `{${name}} is missing`),
  ];
  if (problems.length > 0) throw new Error([...new Set(problems)].join('; '));
  fillTemplate(template, sample);
}

function readTemplates(folder: string): Templates {
  const kinds = KINDS.filter((kind) => existsSync(join(folder, TEMPLATE_FILES[kind])));
  if (kinds.length === 0) throw new Error(`CONTRACT_TEMPLATES_DIR: ${folder} has neither lease.docx nor sale.docx`);
  const read = (kind: Kind): [Kind, Buffer] => {
    try {
      const template = readFileSync(join(folder, TEMPLATE_FILES[kind]));
      checkTemplate(kind, template);
      return [kind, template];
    } catch (error) {
      throw new Error(`CONTRACT_TEMPLATES_DIR: ${TEMPLATE_FILES[kind]}: ${messageOf(error)}`, { cause: error });
    }
  };
  return Object.fromEntries(kinds.map(read));
}

/** Read and checked once, so a file that is being edited never reaches a deal. */
export function operatorTemplates({ CONTRACT_TEMPLATES_DIR: folder }: TemplateSettings): Templates {
  if (!folder) return {};
  const templates = loaded.get(folder) ?? readTemplates(folder);
  loaded.set(folder, templates);
  return templates;
}

export async function writeContract(settings: TemplateSettings, facts: ContractFacts): Promise<Buffer> {
  const template = operatorTemplates(settings)[facts.kind] ?? (await builtInTemplate(facts.kind));
  return fillTemplate(template, contractValues(facts));
}
