import { ValiError } from 'valibot';
import { GoneError } from '../../shared/stored/changes';

export class NewerFormatError extends Error {}

/** The device would take the value, but could not read it back. */
export class TooLargeError extends Error {}

export type Failure =
  'full' | 'tooLarge' | 'newerFormat' | 'gone' | 'invalid' | 'blocked' | 'deleteFailed';

export function causeOf(error: unknown): Failure {
  if (error instanceof NewerFormatError) return 'newerFormat';
  if (error instanceof TooLargeError) return 'tooLarge';
  if (error instanceof GoneError) return 'gone';
  if (error instanceof ValiError) return 'invalid';
  // A browser says QuotaExceededError, and SQLite "database or disk is full".
  return /quota|disk is full/i.test(String(error)) ? 'full' : 'blocked';
}
