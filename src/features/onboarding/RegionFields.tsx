import { useState } from 'react';
import { useGuidanceOf } from '../../services/content/useGuidanceOf';
import { useCommon } from '../../services/plan';
import { AreaPicker } from '../../services/ui/AreaPicker';
import { useValues } from '../../services/ui/forms';
import { areaOf } from '../../shared/access';
import { countryByCode } from '../../shared/content/countries';
import { fallbackOf, inCountry } from '../../shared/content/jurisdictions';
import { useWords } from '../../shared/i18n';
import { Card, Field, FieldError, Radios, Row, Text } from '../../shared/ui';
import {
  answersForCountry,
  answersForPart,
  areaAnswer,
  chosenJurisdiction,
  isFeatured,
  OWN_COUNTRY,
  ownJurisdiction,
  placeProblem,
  type PlaceAnswers,
} from './place';
import { PlacePicker, type Picked } from './PlacePicker';

/** `international` is the country, asked of someone who searched for the international guidance. */
type Asking = 'country' | 'part' | 'international';

/** Where the person lives, inside a form of `PlaceAnswers`. */
export function RegionFields() {
  const { t, language } = useWords();
  const { jurisdictions } = useCommon();
  const { values, attempted, set } = useValues<PlaceAnswers>();
  const [asking, setAsking] = useState<Asking>();

  const problem = placeProblem(values, jurisdictions);
  const country = countryByCode(values.countryCode);
  const inOwnCountry = values.place === OWN_COUNTRY;
  const own = inCountry(jurisdictions, values.countryCode);
  const part = ownJurisdiction(values, jurisdictions);
  const fallback = fallbackOf(jurisdictions);
  const featuredHere = own.find(isFeatured);

  /** Goes straight on to whatever the choice leaves open. */
  function choose(edit: Partial<PlaceAnswers>) {
    set(edit);
    const open = placeProblem({ ...values, ...edit }, jurisdictions);
    if (open === 'noCountry') setAsking('country');
    if (open === 'noPart') setAsking('part');
  }

  function onPick(picked: Picked) {
    if ('code' in picked) choose(answersForCountry(picked.code, asking === 'international'));
    else if (picked.country) choose(answersForPart(picked));
    else setAsking('international');
  }

  const places = [
    ...jurisdictions
      .filter(isFeatured)
      .map(({ id, name, offered }) => ({ value: id, label: name, ...offered })),
    country && {
      value: OWN_COUNTRY,
      label: country[language],
      hint: featuredHere
        ? t('region.outside', { name: featuredHere.name })
        : own.length === 0
          ? fallback.guidanceName
          : undefined,
    },
    { value: fallback.id, label: fallback.offered?.label ?? '', hint: t('region.anotherCountry') },
  ].flatMap((place) => (place ? { value: place.value, label: place.label, hint: place.hint } : []));

  return (
    <>
      <Text tone="muted">{t('region.why')}</Text>
      <Radios<string | null>
        label={t('region.title')}
        options={places}
        value={values.place}
        onChange={(place) => choose({ place })}
      />
      {problem === 'noCountry' && (
        <AnswerRow title={t('region.country')} onPress={() => setAsking('country')} />
      )}
      {inOwnCountry && own.length > 1 && (
        <AnswerRow
          title={t('region.part')}
          answer={part?.partName ?? part?.name}
          onPress={() => setAsking('part')}
        />
      )}
      <FieldError>{attempted && problem ? t(`problems.${problem}`) : undefined}</FieldError>
      {inOwnCountry && own.length > 0 && (
        <Field label={t('region.guidance')}>
          <Radios
            label={t('region.guidance')}
            options={[
              { value: false, label: part?.guidanceName ?? t('region.ownGuidance') },
              { value: true, label: fallback.guidanceName, hint: fallback.offered?.hint },
            ]}
            value={values.international}
            onChange={(international) => choose({ international })}
          />
        </Field>
      )}
      <AreaField />

      {asking && (
        <PlacePicker
          title={t(`region.${asking}`)}
          jurisdictions={jurisdictions}
          partsOf={asking === 'part' ? values.countryCode : null}
          onlyCountries={asking === 'international'}
          value={asking === 'part' ? part : undefined}
          onPick={onPick}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}

/** Shown where the chosen jurisdiction has areas. */
function AreaField() {
  const { t } = useWords();
  const { jurisdictions } = useCommon();
  const { values, set } = useValues<PlaceAnswers>();
  const [picking, setPicking] = useState(false);
  // Read as soon as it is chosen: it names its areas, and the plan will need it.
  const { guidance } = useGuidanceOf(chosenJurisdiction(values, jurisdictions)?.id);
  if (!guidance?.areas) return null;
  const { id, areas } = guidance;
  const area = areaAnswer(values, id);
  const answer = area === null ? t('areas.notSure') : area && areaOf({ area }, guidance)?.name;
  return (
    <>
      <AnswerRow
        title={t('region.optional', { label: areas.label })}
        answer={answer ?? areas.why}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <AreaPicker
          jurisdiction={id}
          areas={areas}
          value={area}
          onPick={(picked) => set({ area: picked, areaIn: id })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function AnswerRow({ answer, ...row }: { title: string; answer?: string; onPress: () => void }) {
  const { t } = useWords();
  return (
    <Card kind="list">
      <Row first {...row} detail={answer ?? t('region.notChosen')} />
    </Card>
  );
}
