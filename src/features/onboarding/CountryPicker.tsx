import { countries } from '../../shared/content/countries';
import { useWords } from '../../shared/i18n';
import { sortedByName } from '../../shared/text/fold';
import { Picker } from '../../shared/ui';
import { otherLanguage } from '../../shared/vocabulary';

type Props = { value: string; onPick: (code: string) => void; onClose: () => void };

export function CountryPicker(picker: Props) {
  const { t, say, language } = useWords();
  return (
    <Picker
      {...picker}
      title={t('region.country')}
      searchLabel={t('region.searchCountries')}
      options={sortedByName(countries, say).map((country) => ({
        value: country.code,
        label: say(country),
        keywords: country[otherLanguage(language)],
      }))}
    />
  );
}
