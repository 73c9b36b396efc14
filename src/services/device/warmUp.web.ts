/** A browser loads its locale data when it first meets a date field, or a text's language. */
export function warmUp(): void {
  new Intl.Locale('fr').maximize();
  document.createElement('input').type = 'date';
}
