import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';
import * as en from './en';

type Plural = { one: string; other: string };
type Paths<Branch> = {
  [Key in keyof Branch & string]: Branch[Key] extends string | Plural ? Key : `${Key}.${Paths<Branch[Key]>}`;
}[keyof Branch & string];

export type Phrase = Paths<typeof en>;

// Another language is one more entry here; what it lacks falls back to English.
const catalogue = new I18n(
  { en: { ...en } },
  { locale: getLocales()[0].languageTag, defaultLocale: 'en', enableFallback: true },
);

// Values are filled in below, in one pass: i18n-js would take one named "scope" for an option, and would look for
// placeholders inside a skipper's own text.
catalogue.interpolate = (_, text) => text;

export const t = (phrase: Phrase, values: Record<string, string | number> = {}): string =>
  catalogue
    .t(phrase, { count: values.count as number | undefined })
    .replace(/{{(\w+)}}/g, (_, name: string) => String(values[name]));
