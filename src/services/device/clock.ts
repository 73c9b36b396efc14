import { create } from 'zustand';
import { toDay, type Day } from '../../shared/dates';

export const today = (): Day => toDay(new Date());

export const now = (): string => new Date().toISOString();

/** Today, as of the last `refreshToday`. */
export const useToday = create<Day>(today);

export const refreshToday = (): void => useToday.setState(today(), true);
