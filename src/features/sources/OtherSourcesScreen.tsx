import { useGuidanceOf } from '../../services/content/useGuidanceOf';
import { useCommon } from '../../services/plan';
import { byId } from '../../shared/content/lookup';
import { useWords } from '../../shared/i18n';
import type { ScreenProps } from '../../shared/ui/navigation';
import { Screen, Text } from '../../shared/ui';
import { Documents } from './Documents';

/** The documents behind a guidance that is not the person's own. */
export function OtherSourcesScreen({ route }: ScreenProps<'OtherSources'>) {
  const { t } = useWords();
  const { jurisdiction } = route.params;
  const { guidanceName } = byId(useCommon().jurisdictions, jurisdiction);
  const { guidance, failed } = useGuidanceOf(jurisdiction);
  return (
    <Screen title={guidanceName} about={t('tabs.Sources')}>
      {guidance ? (
        <Documents guidance={guidance} />
      ) : (
        <Text tone="muted">{t(failed ? 'common.loadFailed' : 'common.loading')}</Text>
      )}
    </Screen>
  );
}
