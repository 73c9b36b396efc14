import * as v from 'valibot';
import { DaySchema } from './fields';

export const USAGE_EVENTS = ['onboarding_done', 'check_opened', 'script_copied', 'share'] as const;
export type UsageEvent = (typeof USAGE_EVENTS)[number];

export const UsageCountSchema = v.strictObject({
  event: v.picklist(USAGE_EVENTS),
  day: DaySchema,
  count: v.pipe(v.number(), v.integer(), v.minValue(1)),
  appVersion: v.pipe(v.string(), v.regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}(-[\w.]{1,20})?$/)),
});
export type UsageCount = v.InferOutput<typeof UsageCountSchema>;

export const CountsSchema = v.object({
  pending: v.array(UsageCountSchema),
  lastTriedOn: v.nullable(DaySchema),
});
export type Counts = v.InferOutput<typeof CountsSchema>;

export const NO_COUNTS: Counts = { pending: [], lastTriedOn: null };
