import type { Check } from '../../../shared/content/schemas/check';
import { useWords } from '../../../shared/i18n';
import { Notice } from '../../../shared/ui';

export function AiNotice({ check }: { check: Check }) {
  const { t } = useWords();
  return check.reviewedBy === null && <Notice tone="attention" text={t('test.aiNotice')} />;
}
