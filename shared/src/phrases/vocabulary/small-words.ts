import type { Entry } from '../sense.ts';

export const SMALL_WORDS: Entry[] = [
  [{ not: 'before' }, 'не, ни, =без, кроме, исключая, только не, no, not, non, without, except, excluding'],
  [
    { not: 'after' },
    'не предлагать, не нужен, не нужный, не нужно, не надо, не рассматриваю, не подходит, не интересует, not needed',
  ],
  [{ preposition: 'in', isFiller: true }, 'в, во, in'],
  [
    { preposition: 'at', isFiller: true },
    'на, у, около, возле, рядом, вблизи, недалеко, близко, поблизости, near, at, on, by, close, next',
  ],
  [
    { isFiller: true },
    `помещение, помещ, недвижимость, недвижка, коммерческий, коммерция, нежилой, объект, =место, площадь, пространство, вариант,
    объявление, предложение, бизнес, ищу, ищем, искать, найти, найди, найдите, поиск, подбери, подобрать, покажи, показать, нужен, нужный,
    нужно, надо, требуется, хочу, хотим, хотел, хотела, интересует, рассмотрю, возьму, взять, открыть, подходящий, добавленный, опубликованный, расположенный, мне, нам, я, мы, бы,
    пожалуйста, срочно, желательно, обязательно, можно, только, чтобы, был, была, было, были, есть, наличие, любой, все, самый, какой нибудь,
    что нибудь, россия, рф, и, или, либо, а, но, с, со, к, по, за, из, от, до, =для, =под, =при, -, –, —, /, ;, +, ,,
    premises, property, properties, space, real estate, commercial, unit, place, listing, business, i, we, me, my, our, am, im, is, are, a,
    an, the, any, some, need, needed, want, wanted, would like, looking, look, find, show, search, searching, seeking, please, only, must, have,
    has, having, that, available, suitable, located, added, russia, for, with, and, or, but, of, to, from`,
  ],
  [
    { isFiller: true },
    `здравствуйте, привет, добрый день, добрый вечер, доброе утро, спасибо, подскажи, подскажите, посоветуй, посоветуйте, помоги, помогите,
    подберите, покажите, предложите, рассматриваю, рассматриваем, сколько, =стоит, =стоят, почем, где, hello, hi, thanks, how much, where`,
  ],
];
