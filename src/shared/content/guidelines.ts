import type { CheckId } from '../vocabulary';
import breast from './data/checks/breast.json';
import cervix from './data/checks/cervix.json';
import colorectal from './data/checks/colorectal.json';
import lung from './data/checks/lung.json';
import prostate from './data/checks/prostate.json';
import ruleFile from './data/rules.json';
import sourceFile from './data/sources.json';
import { byId } from './lookup';
import type {
  GuidelineRule,
  Publisher,
  ScreeningCheck,
  SourceDocument,
} from './schemas/guidelines';

export const checks = { breast, cervix, colorectal, lung, prostate } as unknown as Record<
  CheckId,
  ScreeningCheck
>;
export const rules = ruleFile.rules as GuidelineRule[];
export const sources = sourceFile.sources as SourceDocument[];
export const publishers: Publisher[] = sourceFile.publishers;

export const sourceOf = (rule: GuidelineRule): SourceDocument => byId(sources, rule.sourceId);
export const publisherOf = (source: SourceDocument): Publisher =>
  byId(publishers, source.publisherId);
