import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { useToday } from '../../services/device/clock';
import { useDirectory } from '../../services/places';
import { useCaller, useCallLanguage, usePlan } from '../../services/plan';
import { callSheetOf } from '../../shared/callSheet';
import { useWords } from '../../shared/i18n';
import { AfterFirstPaint, Screen, Text } from '../../shared/ui';
import { HandoutScreen } from './HandoutScreen';
import { HandoutView } from './HandoutView';

export function CallSheetScreen() {
  const words = useWords();
  const { t } = words;
  const plan = usePlan((whole) => whole);
  const loaded = useDirectory(plan.guidance.id);
  const directory = typeof loaded === 'object' ? loaded : undefined;
  const caller = useCaller();
  const callLanguage = useCallLanguage();
  const today = useToday();
  const sheet = useMemo(
    () => callSheetOf({ ...plan, directory, caller, callLanguage, today, words }),
    [plan, directory, caller, callLanguage, today, words],
  );
  const current = useCallback(() => sheet, [sheet]);

  // A sheet that left now would lack its places' numbers.
  if (loaded === 'loading' && plan.steps.some(({ errands: [{ route }] }) => route.lists)) {
    return (
      <Screen title={t('callSheet.title')}>
        <Text tone="muted">{t('common.loading')}</Text>
      </Screen>
    );
  }
  return (
    <HandoutScreen title={t('callSheet.title')} current={current}>
      <Text preset="small">{t('callSheet.holds')}</Text>
      {/* With no control on it, a keyboard could not otherwise scroll the sheet. */}
      <View tabIndex={0}>
        <AfterFirstPaint>
          <HandoutView handout={sheet} />
        </AfterFirstPaint>
      </View>
    </HandoutScreen>
  );
}
