import {
  findPhoneNumbersInText,
  getCountryCallingCode,
  isSupportedCountry,
  parseDigits,
  type CountryCode,
} from 'libphonenumber-js/min';
import { dialDigits, splitPhone } from './phone';

export type TypedPhone = {
  /** Both shown and dialled. */
  number: string;
  extension: string | null;
  /** Whatever else was written, such as opening hours. */
  note: string | null;
};

const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** The library knows no short codes. North America's are few, so half a number is not taken for one. */
const isShortCode = (text: string, country: CountryCode | undefined) =>
  country && getCountryCallingCode(country) === '1'
    ? /^(?:[2-9][ -]?1[ -]?1|9[ -]?8[ -]?8)$/.test(text)
    : /^\d(?: ?\d){1,5}$/.test(text);

/** Digits that no word explains may belong to the number, so it cannot be told where that ends. */
const hasLooseDigits = (text: string) => /\d/.test(text) && !/[a-z]|\d:\d/i.test(text);

/**
 * The one number in a text that a person in that country typed, or null if there is no telling.
 * This file brings the library and its data, so load it only with a screen that needs it.
 */
export function readTypedPhone(typed: string, countryCode: string): TypedPhone | null {
  const country = isSupportedCountry(countryCode) ? countryCode : undefined;
  const { number: text, extension } = splitPhone(typed.replace(ARABIC_DIGIT, parseDigits));
  if (isShortCode(text, country)) return { number: text, extension, note: null };

  // The library would take the 9 of ", 9h-17h" for an extension.
  const [found, another] = findPhoneNumbersInText(text.replace(/[,;]/g, '|'), {
    defaultCountry: country,
  });
  if (!found || another || found.number.ext) return null;
  const before = text.slice(0, found.startsAt);
  const after = text.slice(found.endsAt);
  if (/[\d+]/.test(before) || hasLooseDigits(after)) return null;

  // A country code is never added, since the person may have moved since they typed it. One that
  // they gave is written anew, without the "(0)" that must not be dialled after it.
  const written = text.slice(found.startsAt, found.endsAt);
  const prefix = dialDigits(written).slice(0, -found.number.nationalNumber.length);
  const isInternational =
    written.includes('+') ||
    (prefix.length > 1 && prefix.includes(found.number.countryCallingCode));
  const note = [before, after].map((part) => part.replace(/^[ ,;:/.)-]+|[ ,;:/(-]+$/g, ''));
  return {
    number: isInternational ? found.number.formatInternational() : written,
    extension,
    note: note.filter(Boolean).join(' ') || null,
  };
}
