/** The digits to dial. An extension or menu option after the number is never dialled. */
export const dialDigits = (phone: string): string =>
  (/^[\d\s().+-]*/.exec(phone)?.[0] ?? '').replace(/[^\d+]/g, '');
