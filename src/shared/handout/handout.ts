import type { Language } from '../i18n/languages';

/** `lead` stands before the text, and is never strong. `language` is the text's, if not the handout's. */
export type Line = { lead?: string; text: string; style?: 'strong' | 'quiet'; language?: Language };

/** With no value, it is a line to fill in by hand. */
export type Field = { label: string; value: string | null };

export type Entry = { title: string; lines: Line[] };

/** `share` is its percentage of the printed width. */
export type Column = { title: string; share: number };

/** The title is in the first column. A lone cell belongs to no column, and spans the others. */
export type Row = { title: string; cells: Line[][] };

export type Section = { title?: string } & (
  | { kind: 'fields'; fields: Field[] }
  /** Entries in `prose` are long: where room is short, they do not stand beside their titles. */
  | { kind: 'entries'; entries: Entry[]; prose?: boolean }
  | { kind: 'table'; columns: Column[]; rows: Row[] }
  | { kind: 'text'; lines: Line[] }
);

/** A document to show, print or share as text. Every string in it is plain text. */
export type Handout = {
  language: Language;
  title: string;
  subtitle: string;
  /** Each starts a new sheet, and runs on if it is too long for one. */
  pages: Section[][];
  /** In points, the largest first. Print takes the first that fits a sheet, or else the last. */
  typeSizes: number[];
};

export const plain = (text: string): Line => ({ text });
export const strong = (text: string): Line => ({ text, style: 'strong' });
export const quiet = (text: string): Line => ({ text, style: 'quiet' });

export const labelled = (label: string, text: string, language: Language): string =>
  `${label}${language === 'fr' ? '\u00a0' : ''}: ${text}`;

/** Where there is no room for columns: a row's cells that hold something, each with its label. */
export const labelledCells = ({ cells }: Row, columns: Column[]) =>
  cells
    .map((lines, index) => ({
      label: cells.length > 1 ? columns[index + 1]?.title : undefined,
      lines,
    }))
    .filter(({ lines }) => lines.length > 0);
