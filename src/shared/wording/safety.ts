import type { Situation } from '../access';
import { firstThatFits } from '../content/conditions';
import type { Words } from '../i18n/words';

/** Whom to call with symptoms, and in an emergency. */
export function safetyLine({ guidance, facts }: Situation, { t }: Words): string {
  const { safety, adviceLine, emergency } = guidance;
  const phone = [adviceLine?.phone, adviceLine?.afterDialling].filter(Boolean).join(', ');
  return (
    firstThatFits(safety, facts)?.text ??
    [
      adviceLine
        ? t('where.safety.adviceLine', { name: adviceLine.name, phone })
        : t('where.safety.seeSomeone'),
      emergency ? t('where.safety.emergency', { emergency }) : t('where.safety.localEmergency'),
    ].join(' ')
  );
}
