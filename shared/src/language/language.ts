export const LANGUAGES = ['ru', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One phrase in every language. */
export type Text = Readonly<Record<Language, string>>;

type Phrase = string | ((...values: never[]) => string);

/** Named phrases, each in every language. A phrase with blanks is a function. */
export type Texts = Readonly<Record<string, Readonly<Record<Language, Phrase>>>>;
export type Translated<T extends Texts> = { readonly [Name in keyof T]: T[Name][Language] };

export function translate<T extends Texts>(texts: T, language: Language): Translated<T> {
  return Object.fromEntries(Object.entries(texts).map(([name, phrase]) => [name, phrase[language]])) as Translated<T>;
}

/** The first of the reader's language tags that we speak; Russian otherwise. */
export function pickLanguage(tags: readonly string[]): Language {
  const spoken = tags.map((tag) => LANGUAGES.find((language) => tag.toLowerCase().split('-')[0] === language));
  return spoken.find((language) => language !== undefined) ?? 'ru';
}
