import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { termsIn } from '#shared/deals/offer';
import { EMPTY_FACTS } from '#shared/listings/listing-facts';
import { COMPANY, TRADER } from '../../../test/actors/contracts.ts';
import { scratchFolder } from '../../../test/scratch-folder.ts';
import { writeContract } from './contract-templates.ts';
import type { ContractFacts } from './contract-values.ts';

const OFFICE = {
  ...EMPTY_FACTS,
  ...({ type: 'office', dealKind: 'rent', lat: 55.76, lon: 37.61, areaM2: 200, price: 300_000, floor: 3 } as const),
  city: 'Москва',
  address: 'Тверская улица, 7',
  cadastralNumber: '77:01:0001001:1234',
  runningCosts: 20_000,
};
const TERMS = { startDate: '2027-03-01', termMonths: 24, rentFreeMonths: 2, indexationPct: 7, noticeMonths: 3 };
const TENANT = {
  tenantName: 'ООО «Аптека 36»',
  tenantRent: 420_000,
  tenantLeaseEnd: '2028-03-31',
  tenantNoticeMonths: 6,
};

const CONTRACTS: Record<string, [Omit<ContractFacts, 'now' | 'hasLostParts'>, RegExp]> = {
  lease: [
    {
      kind: 'rent',
      listing: { ...OFFICE, vat: 'added' },
      terms: termsIn({ ...TERMS, price: 300_000, deposit: 600_000, runningCostsPaidBy: 'tenant' }),
      details: { owner: COMPANY, seeker: TRADER },
    },
    /2\.1\. Срок аренды — 24.*5\. Обеспечительный платёж.*28\.02\.2029/s,
  ],
  part: [
    {
      kind: 'rent',
      listing: { ...OFFICE, vat: 'none', unit: '405', offeredBy: 'agent' },
      terms: termsIn({ price: 75_750.5, areaM2: 50.5, termMonths: 11, startDate: '2027-01-31', deposit: 0 }),
      details: { owner: { kind: 'person', name: 'Орлова Мария Петровна' }, seeker: COMPANY },
    },
    /часть площадью 50,5.*5\. Права и обязанности.*План части/s,
  ],
  sale: [
    {
      kind: 'purchase',
      listing: { ...OFFICE, ...TENANT, dealKind: 'sale', vat: 'included' },
      terms: termsIn({ price: 41_500_000 }),
      details: { owner: TRADER, seeker: COMPANY },
    },
    /Аптека 36.*3\.1\. Цена Помещения.*сорок один миллион пятьсот тысяч/s,
  ],
};

it('LibreOffice opens and numbers a lease, a part’s lease and a sale', async () => {
  // Given `SCREENSHOTS_DIR`, the documents and their PDFs stay there to be read.
  const folder = process.env.SCREENSHOTS_DIR ?? scratchFolder();
  for (const [name, [facts]] of Object.entries(CONTRACTS))
    await writeFile(
      join(folder, `${name}.docx`),
      await writeContract({}, { ...facts, hasLostParts: false, now: new Date() }),
    );
  const profile = `-env:UserInstallation=${pathToFileURL(scratchFolder()).href}`;
  const files = Object.keys(CONTRACTS).map((name) => `${name}.docx`);
  for (const format of ['pdf', 'txt:Text (encoded):UTF8'])
    await promisify(execFile)('soffice', [profile, '--headless', '--convert-to', format, ...files], { cwd: folder });

  for (const [name, [, expected]] of Object.entries(CONTRACTS)) {
    expect(await readFile(join(folder, `${name}.txt`), 'utf8')).toMatch(expected);
    expect(await readFile(join(folder, `${name}.pdf`), 'latin1')).toMatch(/^%PDF/);
  }
});
