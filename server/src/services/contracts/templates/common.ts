import { blank } from '../../documents/blanks.ts';
import { annex, clause, columns, note, paragraph, point, section, title, type Block } from '../../documents/blocks.ts';

/** What a contract calls the owner and the seeker. */
export type Roles = readonly [owner: string, seeker: string];

type Part = Block | Block[];

export const when = (flag: string, ...parts: Part[]): Block[] => [
  paragraph(`{#${flag}}`),
  ...parts.flat(),
  paragraph(`{/${flag}}`),
];
export const unless = (flag: string, ...parts: Part[]): Block[] => [
  paragraph(`{^${flag}}`),
  ...parts.flat(),
  paragraph(`{/${flag}}`),
];

/** Several clauses in a row. */
export const clauses = (...texts: string[]): Block[] => texts.map(clause);

const REGISTERED = 'кадастровый номер {premises.cadastralNumber}, этаж {premises.floor}, по адресу: {premises.address}';

const WHOLE = `нежилое помещение площадью {premises.area}, ${REGISTERED}`;
const PART = `часть площадью {premises.area} нежилого помещения общей площадью {premises.wholeArea}, ${REGISTERED}`;

export const PREMISES = `{^isPart}${WHOLE} (далее{/isPart}{#isPart}${PART} (эта часть далее{/isPart} — Помещение)`;

export const TITLE_RECORD = `запись в Едином государственном реестре недвижимости (далее — ЕГРН) № ${blank('номер')} от ${blank('дата')}`;

function sides([owner, seeker]: Roles, deed: string): Block[] {
  return [
    paragraph(`${blank('место подписания')}, ${blank('дата подписания')}`),
    paragraph(`{owner.intro}, далее — «${owner}», с одной стороны, и`),
    paragraph(
      `{seeker.intro}, далее — «${seeker}», с другой стороны, вместе именуемые «Стороны», ${deed} о нижеследующем.`,
    ),
  ];
}

export function opening(name: string, roles: Roles): Block[] {
  const byAgent =
    'Объявление разместил агент. Стороной должен быть собственник; полномочия агента подтверждает доверенность';
  return [
    note('{draftNotice}'),
    when('isByAgent', note(blank(byAgent))),
    title(`${name} № ${blank('номер')}`),
    sides(roles, 'заключили настоящий договор (далее — Договор)'),
  ].flat();
}

export function signatures([owner, seeker]: Roles, about: 'name' | 'details' = 'name'): Block {
  const side = (role: string, tag: string): string[] => [
    `\n${role}:\n{${tag}.${about}}`,
    `\n\n________________________\n{${tag}.signer}`,
  ];
  return columns(side(owner, 'owner'), side(seeker, 'seeker'));
}

export function closing(roles: Roles, annexes: string): Block[] {
  return [
    section('Заключительные положения'),
    clauses(
      'Каждая Сторона заверяет, что вправе заключить Договор, получила необходимые для этого согласия и одобрения и что в отношении неё не возбуждено дело о банкротстве. Другая Сторона полагается на эти заверения.',
      'Сторона не отвечает за нарушение, вызванное непреодолимой силой, если сообщила о ней другой Стороне в течение 10 рабочих дней. Отсутствие денег непреодолимой силой не является.',
      'Уведомления вручаются под подпись или направляются заказным письмом либо курьером по адресу, указанному в Договоре, с копией на электронную почту. Уведомление считается доставленным и тогда, когда оно поступило адресату, но не было вручено по зависящим от него обстоятельствам. Об изменении адреса или банковских реквизитов Сторона письменно сообщает в течение 5 рабочих дней.',
      'До обращения в суд Сторона направляет претензию; срок ответа — 15 рабочих дней со дня её доставки. Неурегулированный спор рассматривает {#bothInBusiness}арбитражный суд по месту нахождения Помещения{/bothInBusiness}{^bothInBusiness}суд по установленным законом правилам подсудности{/bothInBusiness}.',
      'Договор составлен в виде одного документа в двух экземплярах, по одному для каждой Стороны. Он заменяет прежние переговоры и переписку и изменяется письменным соглашением, подписанным обеими Сторонами.',
      `Приложения являются частью Договора: ${annexes}.`,
    ),
    section('Реквизиты и подписи Сторон'),
    signatures(roles, 'details'),
  ].flat();
}

export function annexOf(number: number, name: string): Block[] {
  return [annex(`Приложение № ${number}\nк Договору № ${blank('номер')} от ${blank('дата')}`), title(name)];
}

/** `points` follow those that every handover has. */
export function handoverAct(roles: Roles, handing: string, ...points: Part[]): Block[] {
  return [
    annexOf(1, 'Акт приёма-передачи'),
    note('Подписывается в день фактической передачи Помещения.'),
    sides(roles, 'составили настоящий акт'),
    point(handing),
    point(`Помещение осмотрено. Состояние отделки, окон, дверей и инженерных систем: ${blank('описание')}.`),
    point(`Выявленные недостатки и срок их устранения: ${blank('перечень или «не выявлены»')}.`),
    point(
      `Показания приборов учёта: электроэнергия — ${blank('номер, показание')}; вода — ${blank('номер, показание')}; тепло — ${blank('номер, показание')}.`,
    ),
    point(`Вместе с Помещением переданы ключи, пропуска, документы и имущество: ${blank('перечень')}.`),
    ...points,
    point('Акт составлен в двух экземплярах, по одному для каждой Стороны.'),
    signatures(roles),
  ].flat();
}

export function planOfPart(number: number, roles: Roles): Block[] {
  return when(
    'isPart',
    annexOf(number, 'План части помещения'),
    paragraph(`На плане выделена ${PART}.`),
    paragraph(blank('Вставьте поэтажный план, обведите на нём границы части и укажите номера комнат')),
    signatures(roles),
  );
}
