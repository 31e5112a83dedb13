import Docxtemplater from 'docxtemplater';
import PizZip from 'pizzip';
import { messageOf } from '../../utils/errors.ts';
import { blank, packWithBlanks, printable } from './blanks.ts';

/** Text fills `{name}`. A flag keeps `{#name}…{/name}`, and a list repeats it. */
export interface TemplateValues {
  readonly [tag: string]: string | boolean | readonly TemplateValues[];
}

export interface Tag {
  name: string;
  use: 'text' | 'section' | 'markup';
}

const USES: Partial<Record<string, Tag['use']>> = { loop: 'section', rawxml: 'markup' };

/** A tag is only a name to look up: nothing in a template is evaluated. */
function compile(template: Buffer, onTag?: (tag: Tag) => void): Docxtemplater<PizZip> {
  return new Docxtemplater(new PizZip(template), {
    paragraphLoop: true,
    linebreaks: true,
    errorLogging: false,
    nullGetter: ({ module, value }) => (module ? '' : blank(value)),
    parser(typed: string, meta?: { tag?: { module?: string } }) {
      const name = typed.trim();
      onTag?.({ name, use: USES[meta?.tag?.module ?? ''] ?? 'text' });
      return {
        get(scope: TemplateValues): unknown {
          const value = Object.hasOwn(scope, name) ? scope[name] : undefined;
          return typeof value === 'string' ? printable(value) : value;
        },
      };
    },
  });
}

function explain(error: unknown): string {
  const { properties } = error as { properties?: { errors?: unknown[]; explanation?: string } };
  return (
    properties?.errors?.map(explain).join('; ') ??
    properties?.explanation ??
    `not a Word document (${messageOf(error)})`
  );
}

/** Throws, in words for its author, if the template is broken. */
export function tagsOf(template: Buffer): Tag[] {
  const tags: Tag[] = [];
  try {
    compile(template, (tag) => tags.push(tag));
  } catch (error) {
    throw new Error(explain(error), { cause: error });
  }
  return tags;
}

export function fillTemplate(template: Buffer, values: TemplateValues): Buffer {
  return packWithBlanks(compile(template).render(values).getZip());
}
