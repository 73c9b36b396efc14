const NUMBER =
  /^(?:about|around|in|environ|en|vers|~)?\s*(-?\d+(?:[.,]\d+)?)\s*(?:ans?|ann[ée]es?|yrs?|years?(?: old)?)?\.?$/i;

/** A number as people type it: " 20 ans", "about 20 years", "12,5". Undefined for anything else. */
export function typedNumber(typed: string): number | undefined {
  const digits = NUMBER.exec(typed.normalize('NFKC').trim())?.[1];
  return digits === undefined ? undefined : Number(digits.replace(',', '.'));
}
