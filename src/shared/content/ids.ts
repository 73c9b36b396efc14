/** The name of a file in `content/data/checks`. Stored data may hold one that this release lacks. */
export type CheckId = string;

/** Stands for a record's test when the person does not know which it was. */
export const UNSURE_TEST = 'unsure';
