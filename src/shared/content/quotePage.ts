import type { Language } from '../vocabulary';
import { published } from './lookup';
import type { SourceDocument } from './schemas/guidelines';

/** The page on which a source's phrases stand, in that language if the source has it. */
export const quotePage = (source: SourceDocument, language: Language): string =>
  source.fullTextUrl ?? published(source.url, language).value;
