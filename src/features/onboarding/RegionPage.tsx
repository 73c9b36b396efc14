import { useState } from 'react';
import { countryByCode } from '../../shared/content/countries';
import { healthRegionByCode } from '../../shared/content/regions';
import { useWords } from '../../shared/i18n';
import { Button, Card, FieldError, Notice, Radios, Row, Screen, Text } from '../../shared/ui';
import { REGIONS } from '../../shared/vocabulary';
import type { Problem } from './answers';
import { CountryPicker } from './CountryPicker';
import { HealthRegionPicker } from './HealthRegionPicker';
import { useAnswer } from './useAnswer';

/** Where the person lives, inside a form of `Answers`. `onDone` is called only when it is valid. */
export function RegionPage({ action, onDone }: { action: string; onDone: () => void }) {
  const { t, say } = useWords();
  const region = useAnswer('region');
  const country = useAnswer('countryCode');
  const healthRegion = useAnswer('healthRegion').input;
  const [picking, setPicking] = useState(false);
  const close = () => setPicking(false);

  const invalid = [region, country].find(({ meta }) => meta.error);
  const inQuebec = region.input.value === 'quebec';
  const countryName = countryByCode(country.input.value);

  return (
    <Screen
      title={t('region.title')}
      footer={
        <Button
          kind="primary"
          label={action}
          onPress={() => (invalid ? invalid.input.onBlur() : onDone())}
        />
      }
    >
      <Text tone="muted">{t('region.why')}</Text>
      <Radios
        label={t('region.title')}
        options={REGIONS.map((value) => ({
          value,
          label: t(`region.${value}`),
          hint: t(`region.${value}Hint`),
        }))}
        value={region.input.value}
        onChange={region.input.onChange}
      />
      {region.input.value !== '' && (
        <Card kind="list">
          <Row
            first
            title={t(inQuebec ? 'region.healthRegionOptional' : 'region.country')}
            detail={
              inQuebec
                ? (healthRegionByCode(healthRegion.value)?.name ?? t('region.healthRegionWhy'))
                : countryName
                  ? say(countryName)
                  : t('region.notChosen')
            }
            onPress={() => setPicking(true)}
          />
        </Card>
      )}
      {region.input.value === 'international' && country.input.value === 'CA' && (
        <Notice text={t('region.restOfCanada')} />
      )}
      <FieldError>
        {invalid?.meta.touched ? t(`problems.${invalid.meta.error as Problem}`) : undefined}
      </FieldError>
      {picking &&
        (inQuebec ? (
          <HealthRegionPicker
            value={healthRegion.value || null}
            onPick={healthRegion.onChange}
            onClose={close}
          />
        ) : (
          <CountryPicker
            value={country.input.value}
            onPick={country.input.onChange}
            onClose={close}
          />
        ))}
    </Screen>
  );
}
