import { ValiError } from 'valibot';
import { GoneError, TooManyPeopleError } from '../../shared/stored';

export class NewerFormatError extends Error {}

/** The device would take the value, but could not read it back. */
export class TooLargeError extends Error {}

/** The language or guidance that a change asks for could not be fetched. */
export class NotLoadedError extends Error {}

export type Failure =
  | 'full'
  | 'notLoaded'
  | 'tooManyPeople'
  | 'tooLarge'
  | 'newerFormat'
  | 'gone'
  | 'invalid'
  | 'blocked'
  | 'deleteFailed';

export function causeOf(error: unknown): Failure {
  if (error instanceof NewerFormatError) return 'newerFormat';
  if (error instanceof TooLargeError) return 'tooLarge';
  if (error instanceof NotLoadedError) return 'notLoaded';
  if (error instanceof TooManyPeopleError) return 'tooManyPeople';
  if (error instanceof GoneError) return 'gone';
  if (error instanceof ValiError) return 'invalid';
  // A later release has upgraded the browser's database.
  if (String(error).startsWith('VersionError')) return 'newerFormat';
  // A browser says QuotaExceededError, and SQLite "database or disk is full".
  return /quota|disk is full/i.test(String(error)) ? 'full' : 'blocked';
}
