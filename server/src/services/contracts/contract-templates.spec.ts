import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { draftOf, textOfDocx } from '../../../test/actors/contracts.ts';
import { dealAt } from '../../../test/actors/deals.ts';
import { marketplace } from '../../../test/marketplace.ts';
import { scratchFolder } from '../../../test/scratch-folder.ts';
import { paragraph } from '../documents/blocks.ts';
import { writeDocx } from '../documents/write-docx.ts';
import { builtInTemplate, checkTemplate, KINDS, operatorTemplates } from './contract-templates.ts';

function folderWith(lease: Buffer) {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'lease.docx'), lease);
  return { CONTRACT_TEMPLATES_DIR: folder };
}

it.each(KINDS)('the built-in template for %s passes the check of an operator’s', async (kind) => {
  const template = await builtInTemplate(kind);
  expect(() => checkTemplate(kind, template)).not.toThrow();
});

it.each([
  ['{draftNotice} {price} {prise}', '{prise} is not a tag'],
  ['{draftNotice} {price} {tenant.name}', '{tenant.name} is not a tag'],
  ['{price}', '{draftNotice} is missing'],
  ['{draftNotice} {price} {isPart}', 'must be written {#isPart}'],
  ['{draftNotice} {price} {#isPart}', 'unclosed'],
  ['{@owner.name}', 'become markup'],
])('refuses a lease that says %s', async (text, problem) => {
  const settings = folderWith(await writeDocx([paragraph(text)]));
  expect(() => operatorTemplates(settings)).toThrow(problem);
});

it('names the setting and the file that is no Word document', () => {
  expect(() => operatorTemplates(folderWith(Buffer.from('text')))).toThrow(
    'CONTRACT_TEMPLATES_DIR: lease.docx: not a Word',
  );
  expect(() => operatorTemplates({ CONTRACT_TEMPLATES_DIR: scratchFolder() })).toThrow('has neither');
});

it('writes a lease by the operator’s template, and a sale by ours', async () => {
  const market = await marketplace(
    folderWith(await writeDocx([paragraph('{draftNotice} Наша форма: {price}, {term}')])),
  );
  const wordsOf = async (dealKind: 'rent' | 'sale') =>
    textOfDocx(await draftOf(market.seeker, await dealAt(market, 'requested', { dealKind, price: 2000 })));
  expect(await wordsOf('rent')).toContain('Наша форма: 2 000,00 руб. (две тысячи рублей 00 копеек), [срок в месяцах]');
  expect(await wordsOf('sale')).toContain('Договор купли-продажи');
});
