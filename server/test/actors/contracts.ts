import { strFromU8, unzipSync } from 'fflate';
import { contractsApi } from '#shared/contracts/contracts-api';
import type { PartyDetails } from '#shared/contracts/party-details';
import type { Person } from '../person.ts';

const BANK = { bank: 'ПАО Сбербанк', bik: '044525225', corrAccount: '30101810400000000225' };

export const COMPANY = {
  kind: 'company',
  name: 'Общество с ограниченной ответственностью «Северный двор»',
  inn: '7719402047',
  kpp: '771901001',
  ogrn: '1157746078984',
  address: '105318, Москва, улица Ибрагимова, 31',
  email: 'office@dvor.example',
  signerName: 'Соколова Анна Ильинична',
  signerPost: 'Генеральный директор',
  signerBasis: 'Устав',
  ...BANK,
  account: '40702810938000000001',
} as const satisfies PartyDetails;

export const TRADER = {
  kind: 'sole_trader',
  name: 'ИП Орлов Пётр Сергеевич',
  inn: '500100732259',
  ogrn: '304500116000157',
  birthDate: '1984-05-17',
  passport: '4510 123456, выдан ОВД района Арбат г. Москвы 01.06.2004',
  address: 'Москва, улица Арбат, 10, кв. 5',
  email: 'orlov@mail.example',
  ...BANK,
  account: '40802810838000000001',
} as const satisfies PartyDetails;

export const enterDetails = (person: Person, { id }: { id: string }, body: PartyDetails) =>
  person.call(contractsApi.enterDetails, { params: { id }, body });

export const xmlOfDocx = (bytes: Uint8Array) => strFromU8(unzipSync(bytes)['word/document.xml']!);

/** Its words, a line for each paragraph, with plain spaces. */
export const textOfDocx = (bytes: Uint8Array) =>
  xmlOfDocx(bytes)
    .replace(/<\/w:p>|<w:br\/>/g, '\n')
    .replace(/<[^>]+>/g, '')
    .replace(/[\u00a0\u202f]/g, ' ');

export async function draftOf(person: Person, { id }: { id: string }) {
  return (await person.attempt(contractsApi.draft, { params: { id } })).bytes;
}
