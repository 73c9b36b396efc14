import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { usePlaceCredits } from '../../services/places';
import { useCommon, useGuidance } from '../../services/plan';
import type { Listing } from '../../shared/content/guidance';
import { jurisdictionNames } from '../../shared/content/placeNames';
import { useWords } from '../../shared/i18n';
import { sortedByName } from '../../shared/wording/fold';
import { AfterFirstPaint, Button, List, Picker, Screen, Section, Text } from '../../shared/ui';
import { Documents } from './Documents';

export function SourcesScreen() {
  const { t } = useWords();
  const guidance = useGuidance();
  return (
    <Screen root title={t('tabs.Sources')}>
      <Text>{t('sources.lead', { guidance: guidance.guidanceName })}</Text>
      <Documents guidance={guidance} />
      <AfterFirstPaint>
        <Elsewhere />
        <Credits />
      </AfterFirstPaint>
    </Screen>
  );
}

function Elsewhere() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { jurisdictions } = useCommon();
  const [picking, setPicking] = useState(false);
  const option = (listing: Listing) => ({
    value: listing.id,
    label: listing.country ? listing.name : listing.guidanceName,
    otherNames: jurisdictionNames(listing, jurisdictions),
  });
  return (
    <>
      <Button label={t('sources.others')} onPress={() => setPicking(true)} />
      {picking && (
        <Picker
          title={t('sources.others')}
          searchLabel={t('region.search')}
          options={sortedByName(jurisdictions.map(option), ({ label }) => label)}
          value={undefined}
          onPick={(jurisdiction) => navigate('OtherSources', { jurisdiction })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function Credits() {
  const { t, date } = useWords();
  const { id, checkedOn } = useGuidance();
  const credits = [
    t('sources.routes', { date: date(checkedOn) }),
    ...usePlaceCredits(id),
    t('sources.font'),
  ];
  return (
    <Section title={t('sources.credits')}>
      <List small items={credits} />
    </Section>
  );
}
