import * as v from 'valibot';
import { isDay, isRoughDate } from '../dates';

/**
 * The fields that stored items are made of. They check shape only: limits that depend on today
 * apply on entry, so that a wrong clock never makes saved data unreadable. Old formats use them
 * too, so none may be made stricter.
 */

export const DaySchema = v.pipe(v.string(), v.check(isDay, 'not a calendar day'));
export const RoughDateSchema = v.pipe(v.string(), v.check(isRoughDate, 'not a year, month or day'));
export const TimeSchema = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));
export const Amount = v.pipe(v.number(), v.finite(), v.minValue(0));
export const Whole = v.pipe(Amount, v.integer());
export const OptionalText = v.nullable(v.string());

/** Any text, so that an id which this release does not know is kept. */
export const Id = v.pipe(v.string(), v.nonEmpty());

const Scalar = v.union([v.string(), v.number(), v.boolean(), v.null()]);

/** Any JSON that is nested no deeper than this. */
export const jsonOf = (depth: number): v.GenericSchema =>
  depth === 0
    ? Scalar
    : v.union([Scalar, v.array(jsonOf(depth - 1)), v.record(v.string(), jsonOf(depth - 1))]);
