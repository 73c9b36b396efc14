const DOCUMENTED = ['Collator', 'NumberFormat', 'DateTimeFormat', 'getCanonicalLocales'];

/** Call before the code under test is first required. */
export function removeIntlThatHermesLacks() {
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!DOCUMENTED.includes(name)) Reflect.deleteProperty(Intl, name);
  }
}
