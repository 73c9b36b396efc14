import type { Language } from '../i18n/languages';

export type Entry = {
  title: string;
  /** A word or two beside the title: a status, or an answer. */
  tag?: string;
  lines: string[];
  smallPrint?: string[];
};

export type Section = {
  id: 'answers' | 'followUps' | 'due' | 'questions' | 'notDue' | 'tests' | 'rules';
  title: string;
  entries: Entry[];
};

/** The one document that the screen, the shared text and the printed page all show. Plain text throughout. */
export type Summary = {
  language: Language;
  title: string;
  subtitle: string;
  sections: Section[];
  disclaimer: string;
  /** Whether a test that it lists has a note, shown or not. */
  hasNotes: boolean;
};
