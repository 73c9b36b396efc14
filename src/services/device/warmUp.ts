/** A phone's own controls need nothing loaded ahead. */
export const warmUp = (): void => undefined;
