import type { DealDocument } from '#shared/deals/checklist';
import type { Deal } from '#shared/deals/deal';
import type { DealMessage } from '#shared/deals/deal-message';
import { DELETED_ACCOUNT, itemNames, kindNames, partyName, stageNames } from '#shared/deals/deal-texts';
import { PARTIES } from '#shared/deals/deal-workflow';
import { describeEvent } from '#shared/deals/event-texts';
import { advertisedTerms, LEASE_TERMS } from '#shared/deals/offer';
import { formatTerm, termNames } from '#shared/deals/terms-texts';
import { vatLine } from '#shared/deals/vat-line';
import { translate, type Language } from '#shared/language/language';
import { formatArea } from '#shared/language/numbers';
import { formatMoscowTime } from '#shared/time/moscow';
import { html, Html } from '../../../utils/html.ts';
import { dossierTexts } from './dossier-texts.ts';

interface Dossier {
  deal: Deal;
  lines: DealMessage[];
  documents: (DealDocument & { path: string })[];
  now: Date;
}

const STYLE = new Html(`<style>
  body { font: 11pt/1.45 system-ui, sans-serif; color: #12202f; max-width: 48rem; margin: 2rem auto; padding: 0 1rem }
  h2 { font-size: 13pt; margin: 1.6em 0 .4em; break-after: avoid }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid }
  td { padding: .35em .8em .35em 0; border-top: 1px solid #d5d9e0; vertical-align: top; overflow-wrap: anywhere }
  td:first-child { width: 30% }
  code { font-size: 8.5pt }
  .notice { padding: .7em 1em; border: 1px solid }
</style>`);

type Cell = string | Html;

function table(rows: Cell[][]): Html {
  const row = (cells: Cell[]): Html =>
    html`<tr>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<table>
    ${rows.map(row)}
  </table>`;
}

function sideRows(deal: Deal, language: Language): Cell[][] {
  return PARTIES.flatMap((party) => {
    const person: (Partial<Deal['owner']> & { name: string }) | null = deal[party];
    if (!person) return [];
    const company = party === 'owner' && deal.companyName;
    const contact = [person.name || DELETED_ACCOUNT[language], company, person.phone, person.email]
      .filter(Boolean)
      .join(', ');
    return [[partyName(party, deal.kind, deal.listing.offeredBy)[language], contact]];
  });
}

/** Terms are agreed by accepting an offer, or by signing. */
function termsTable({ deal, lines }: Pick<Dossier, 'deal' | 'lines'>, language: Language): Html {
  const t = translate(dossierTexts, language);
  const { kind, listing, terms, stage } = deal;
  const areAgreed =
    stage === 'signed' || stage === 'completed' || lines.some(({ event }) => event?.type === 'offer_accepted');
  const columns = [
    { heading: t.advertised, terms: advertisedTerms(listing) },
    ...(areAgreed ? [{ heading: stage === 'cancelled' ? t.agreedBeforeCancelling : t.agreed, terms }] : []),
  ];
  const part = terms.areaM2 === null ? [] : ['areaM2' as const];
  const rows = ['price' as const, ...part, ...(kind === 'rent' ? LEASE_TERMS : [])].map((name) => [
    termNames[name][language],
    ...columns.map((column) => formatTerm(name, column.terms, kind, language)),
  ]);
  const headings = ['', ...columns.map(({ heading }) => html`<b>${heading}</b>`)];
  return html`${table([headings, ...rows])}${areAgreed ? '' : html`<p>${t.notAgreed}</p>`}`;
}

/** A page that prints on A4 and needs nothing beside itself. */
export function dossierPage({ deal, lines, documents, now }: Dossier, language: Language): string {
  const t = translate(dossierTexts, language);
  const { kind, listing } = deal;
  const formatTime = (instant: string | Date): string => formatMoscowTime(instant, language);

  const withVat = vatLine(listing, deal.terms.price, language);
  const premises = [listing.title, formatArea(listing.areaM2, language), listing.address, listing.cadastralNumber];
  const facts = [
    [t.number, `${kindNames[kind][language]}, ${deal.id}`],
    [t.stage, stageNames[deal.stage][language]],
    [t.premises, premises.filter(Boolean).join(' · ')],
  ];
  const timeline = lines.map(({ event, text, createdAt, ...author }) => [
    formatTime(createdAt),
    html`${event && describeEvent(event, author, { kind, offeredBy: listing.offeredBy, language, formatTime })}${text && html`<br /><i>${text}</i>`}`,
  ]);
  const files = documents.map(({ item, version, status, path, sha256 }) => [
    item ? `${itemNames[item][language]}, ${t.version} ${version}, ${t[status]}` : t.attachment,
    html`${path}<br /><code>SHA-256 ${sha256}</code>`,
  ]);

  return html`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" />
      <title>${t.title}: ${listing.title}</title>
      ${STYLE}
      <h1>${t.title}</h1>
      <p class="notice">${t.disclaimer}</p>
      <p>${t.madeAt(formatTime(now))}</p>
      ${table(facts)}
      <h2>${t.sides}</h2>
      ${table(sideRows(deal, language))}
      <h2>${t.terms}</h2>
      ${termsTable({ deal, lines }, language)} ${withVat && html`<p>${withVat}</p>`}
      <h2>${t.timeline}</h2>
      ${table(timeline)}
      <h2>${t.documents}</h2>
      ${files.length > 0 ? table(files) : html`<p>${t.noDocuments}</p>`}
    </html>`.markup;
}
