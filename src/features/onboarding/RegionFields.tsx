import { useState } from 'react';
import { useCommon } from '../../services/content/loaded';
import { useGuidanceOf } from '../../services/content/useGuidanceOf';
import { useValues } from '../../services/forms';
import { AreaPicker } from '../../services/places';
import { areaOf } from '../../shared/access';
import { countryByCode } from '../../shared/content/countries';
import { inCountry } from '../../shared/content/jurisdictions';
import { useWords } from '../../shared/i18n';
import { sortedByName } from '../../shared/text/fold';
import { Card, FieldError, Picker, Radios, Row, Text } from '../../shared/ui';
import { CountryPicker } from './CountryPicker';
import {
  chosenJurisdiction,
  OWN_COUNTRY,
  placeFor,
  placeProblem,
  type PlaceAnswers,
} from './place';

/** Where the person lives, inside a form of `PlaceAnswers`. */
export function RegionFields() {
  const { t, language } = useWords();
  const { jurisdictions } = useCommon();
  const { values, attempted, set } = useValues<PlaceAnswers>();
  const [picking, setPicking] = useState<'country' | 'part' | 'area'>();
  const onClose = () => setPicking(undefined);

  const chosen = chosenJurisdiction(values, jurisdictions);
  // Read as soon as it is chosen: it names its areas, and the plan will need it.
  const { guidance } = useGuidanceOf(chosen?.id);
  const own = inCountry(jurisdictions, values.countryCode);
  const country = countryByCode(values.countryCode)?.[language];
  const problem = placeProblem(values, jurisdictions);
  const offered = (kind: 'featured' | 'fallback') =>
    jurisdictions.flatMap(({ id, offered: it }) => (it?.as === kind ? { value: id, ...it } : []));
  const ownHint = own.length > 1 ? t('region.ownHint') : own[0]?.guidanceName;

  /** An area belongs to its jurisdiction, and means nothing in another. */
  const choose = (edit: Partial<PlaceAnswers>) =>
    set(
      chosenJurisdiction({ ...values, ...edit }, jurisdictions) === chosen
        ? edit
        : { ...edit, area: null },
    );

  const rows = [
    values.place === OWN_COUNTRY &&
      own.length > 1 && {
        pick: 'part' as const,
        title: t('region.part'),
        detail: chosen?.partName ?? chosen?.name,
      },
    values.place &&
      chosen?.offered?.as !== 'featured' && {
        pick: 'country' as const,
        title: t('picker.country'),
        detail: country,
      },
    guidance?.areas && {
      pick: 'area' as const,
      title: t('region.optional', { label: guidance.areas.label }),
      detail: areaOf(values, guidance)?.name ?? guidance.areas.why,
    },
  ].flatMap((row) => row || []);

  return (
    <>
      <Text tone="muted">{t('region.why')}</Text>
      <Radios<string | null>
        label={t('region.title')}
        options={[
          ...offered('featured'),
          ...(own.length > 0 ? [{ value: OWN_COUNTRY, label: country ?? '', hint: ownHint }] : []),
          ...offered('fallback'),
        ].map(({ value, label, hint }) => ({ value, label, hint }))}
        value={values.place}
        onChange={(place) => choose({ place })}
      />
      {rows.length > 0 && (
        <Card kind="list">
          {rows.map(({ pick, title, detail = t('region.notChosen') }, index) => (
            <Row
              key={pick}
              first={index === 0}
              title={title}
              detail={detail}
              onPress={() => setPicking(pick)}
            />
          ))}
        </Card>
      )}
      <FieldError>{attempted && problem ? t(`problems.${problem}`) : undefined}</FieldError>

      {picking === 'country' && (
        <CountryPicker
          value={values.countryCode ?? undefined}
          onPick={(countryCode) =>
            choose({ countryCode, place: placeFor(countryCode, jurisdictions) })
          }
          onClose={onClose}
        />
      )}
      {picking === 'part' && (
        <Picker
          title={t('region.part')}
          searchLabel={t('region.searchParts')}
          options={sortedByName(
            own.map(({ id, name, partName = name }) => ({ value: id, label: partName })),
            ({ label }) => label,
          )}
          value={chosen?.id}
          onPick={(id) =>
            choose(own.some((it) => it.id === id && it.offered) ? { place: id } : { part: id })
          }
          onClose={onClose}
        />
      )}
      {picking === 'area' && guidance?.areas && (
        <AreaPicker
          jurisdiction={guidance.id}
          areas={guidance.areas}
          value={values.area}
          onPick={(area) => set({ area })}
          onClose={onClose}
        />
      )}
    </>
  );
}
