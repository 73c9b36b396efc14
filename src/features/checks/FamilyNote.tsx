import { useProfile } from '../../services/plan';
import { useWords } from '../../shared/i18n';
import { hasFamilyHistory } from '../../shared/screening';
import { Notice } from '../../shared/ui';

export function FamilyNote() {
  const { t } = useWords();
  return hasFamilyHistory(useProfile()) && <Notice tone="attention" text={t('checks.family')} />;
}
