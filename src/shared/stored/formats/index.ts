import { toFormat2 } from './format1';
import { toFormat3 } from './format2';
import type { Step } from './step';

/** The one chain that stored data and backups pass through. The first step reads format 1. */
export const STEPS: Step[] = [toFormat2, toFormat3];

export const FORMAT = STEPS.length + 1;
