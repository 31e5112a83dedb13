import { incline } from 'lvovich';
import type { PartyDetails } from '#shared/contracts/party-details';
import { formatDay } from '#shared/time/moscow';
import { blank } from '../documents/blanks.ts';

const POSTS_GENITIVE = new Map([
  ['генеральный директор', 'генерального директора'],
  ['исполнительный директор', 'исполнительного директора'],
  ['коммерческий директор', 'коммерческого директора'],
  ['директор', 'директора'],
  ['президент', 'президента'],
  ['управляющий', 'управляющего'],
  ['представитель', 'представителя'],
]);

const or = (value: string | null | undefined, what: string): string => value ?? blank(what);

function bareName({ kind, name }: PartyDetails): string {
  if (kind === 'company') return or(name, 'полное наименование');
  return or(name?.replace(/^(ИП|индивидуальный предприниматель) /i, ''), 'фамилия, имя, отчество');
}

export function partyName(details: PartyDetails | undefined): string {
  if (!details) return blank('наименование или Ф. И. О.');
  return `${details.kind === 'sole_trader' ? 'Индивидуальный предприниматель ' : ''}${bareName(details)}`;
}

export function signerName(details: PartyDetails | undefined): string {
  if (details && details.kind !== 'company') return bareName(details);
  return or(details?.signerName, 'Ф. И. О. подписанта');
}

/** Only a surname, a name and a patronymic, in that order, can be declined with certainty. */
function genitiveOf(fullName: string): { name: string; acting: string } | undefined {
  const [, last, first, middle] = /^([а-яё-]+) ([а-яё-]+) ([а-яё]+(?:ич|вна|чна))$/i.exec(fullName) ?? [];
  if (!middle) return undefined;
  const gender = /ч$/i.test(middle) ? 'male' : 'female';
  const declined = incline({ last, first, middle, gender }, 'genitive');
  const name = [declined.last, declined.first, declined.middle].join(' ');
  return { name, acting: gender === 'male' ? 'действующего' : 'действующей' };
}

/** What cannot be declined goes into a wording that needs no declension. */
function representation(details: PartyDetails): string {
  const typed = details.signerBasis?.replace(/^(устав)(?= |$)/i, '$1а').replace(/^(доверенност)ь/i, '$1и');
  const basis = `на основании ${or(typed, 'устава или доверенности')}`;
  const post = POSTS_GENITIVE.get(details.signerPost?.toLowerCase() ?? '');
  const signer = genitiveOf(details.signerName ?? '');
  if (post && signer) return `в лице ${post} ${signer.name}, ${signer.acting} ${basis}`;
  return `от имени которого ${basis} действует ${or(details.signerPost, 'должность')} ${signerName(details)}`;
}

const NO_PARTY = 'реквизиты не внесены';

/** Every tag of one side. */
export function partyWords(details: PartyDetails | undefined): Record<string, string> {
  const known: Partial<PartyDetails> = details ?? {};
  const ogrnName = known.kind === 'sole_trader' ? 'ОГРНИП' : 'ОГРН';
  const words = {
    name: partyName(details),
    signer: signerName(details),
    inn: or(known.inn, 'ИНН'),
    kpp: or(known.kpp, 'КПП'),
    ogrn: or(known.ogrn, ogrnName),
    birthDate: or(known.birthDate && formatDay(known.birthDate), 'дата рождения'),
    passport: or(known.passport, 'серия, номер, кем и когда выдан'),
    address: or(known.address, 'адрес'),
    email: or(known.email, 'электронная почта'),
    bank: or(known.bank, 'банк'),
    bik: or(known.bik, 'БИК'),
    account: or(known.account, 'номер счёта'),
    corrAccount: or(known.corrAccount, 'корреспондентский счёт'),
  };
  if (!details)
    return { ...words, intro: blank(`наименование или Ф. И. О., подписант: ${NO_PARTY}`), details: blank(NO_PARTY) };

  const person = [`Дата рождения: ${words.birthDate}`, `Паспорт: ${words.passport}`];
  const { intro, lines } = {
    company: {
      intro: `${words.name} (ОГРН ${words.ogrn}, ИНН ${words.inn}), ${representation(details)}`,
      lines: [`ОГРН ${words.ogrn}`, `ИНН ${words.inn}, КПП ${words.kpp}`],
    },
    sole_trader: {
      intro: `${words.name} (ОГРНИП ${words.ogrn}, ИНН ${words.inn})`,
      lines: [`ОГРНИП ${words.ogrn}`, `ИНН ${words.inn}`, ...person],
    },
    person: {
      intro: `${words.name} (дата рождения ${words.birthDate}, паспорт ${words.passport})`,
      lines: [`ИНН ${words.inn}`, ...person],
    },
  }[details.kind];
  const contacts = [`Адрес: ${words.address}`, `Эл. почта: ${words.email}`];
  const bank = [`Счёт ${words.account}`, `Банк: ${words.bank}`, `БИК ${words.bik}`, `Корр. счёт ${words.corrAccount}`];
  return { ...words, intro, details: [words.name, ...lines, ...contacts, ...bank].join('\n') };
}
