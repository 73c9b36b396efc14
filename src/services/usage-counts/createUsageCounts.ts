import { addDays, type Day } from '../../shared/dates';
import type { UsageCount, UsageEvent } from '../../shared/stored';
import type { Store } from '../storage/createStore';

const KEEP_DAYS = 30;

type UsageCounts = {
  count(event: UsageEvent): Promise<void>;
  /** Sends what is pending, unless that was already tried today. Never rejects. */
  sendIfDue(): Promise<void>;
};

export const NO_COUNTS: UsageCounts = {
  count: async () => undefined,
  sendIfDue: async () => undefined,
};

type Needs = {
  storage: Store;
  post: (counts: UsageCount[]) => Promise<unknown>;
  today: () => Day;
  appVersion: string;
};

function add(pending: UsageCount[], more: UsageCount): UsageCount[] {
  const same = pending.find(
    ({ event, day, appVersion }) =>
      event === more.event && day === more.day && appVersion === more.appVersion,
  );
  const count = (same?.count ?? 0) + more.count;
  const others = pending.filter((entry) => entry !== same);
  return count > 0 ? [...others, { ...more, count }] : others;
}

export function createUsageCounts({ storage, post, today, appVersion }: Needs): UsageCounts {
  return {
    async count(event) {
      await storage.saveQuietly(({ settings, counts }) => {
        if (!settings.sendCounts) return {};
        const pending = add(counts.pending, { event, day: today(), count: 1, appVersion });
        return { counts: { ...counts, pending } };
      });
    },

    async sendIfDue() {
      let batch: UsageCount[] = [];
      // The attempt is saved before it is made, so no failure or restart can repeat it that day.
      const saved = await storage.saveQuietly(({ settings, counts }) => {
        const day = today();
        if (!settings.sendCounts || !counts.pending.length || counts.lastTriedOn === day) return {};
        batch = counts.pending.filter((entry) => entry.day >= addDays(day, -KEEP_DAYS));
        return { counts: { pending: batch, lastTriedOn: batch.length ? day : counts.lastTriedOn } };
      });
      if (!saved || !batch.length) return;
      try {
        await post(batch);
      } catch {
        return;
      }
      // Only what was sent is taken off: more may have been counted, or all deleted, meanwhile.
      await storage.saveQuietly(({ counts }) => {
        if (!counts.pending.length) return {};
        const pending = batch.reduce(
          (left, sent) => add(left, { ...sent, count: -sent.count }),
          counts.pending,
        );
        return { counts: { ...counts, pending } };
      });
    },
  };
}
