import { useMemo } from 'react';
import { countries } from '../../shared/content/countries';
import { useWords } from '../../shared/i18n';
import { sortedByName } from '../../shared/text/fold';
import { Picker } from '../../shared/ui';
import { otherLanguage } from '../../shared/vocabulary';

type Props = { value: string | undefined; onPick: (code: string) => void; onClose: () => void };

export function CountryPicker(picker: Props) {
  const { t, language } = useWords();
  const options = useMemo(
    () =>
      sortedByName(countries, (country) => country[language]).map((country) => ({
        value: country.code,
        label: country[language],
        otherNames: [country[otherLanguage(language)], ...(country.also ?? [])],
      })),
    [language],
  );
  return (
    <Picker
      {...picker}
      title={t('picker.country')}
      searchLabel={t('picker.searchCountries')}
      options={options}
    />
  );
}
