import Check from 'lucide-react-native/icons/check';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { useWords } from '../i18n';
import { fold } from '../text/fold';
import type { Option } from './Choice';
import { Dialog } from './Dialog';
import { Announced } from './Notice';
import { Row } from './Row';
import { Text } from './Text';
import { TextField } from './TextField';

const FIRST_PAINT_ROWS = 8;
const MOST_ROWS = 30;

type Props<T> = {
  title: string;
  options: readonly (Option<T> & { keywords?: string })[];
  value: T | undefined;
  searchLabel: string;
  onPick: (value: T) => void;
  onClose: () => void;
};

/** A searchable list in a dialog. Mount it to show it. */
export function Picker<T>({ title, options, value, searchLabel, onPick, onClose }: Props<T>) {
  const { t } = useWords();
  const [query, setQuery] = useState('');
  const wanted = fold(useDeferredValue(query));
  const rows = useDeferredValue(MOST_ROWS, FIRST_PAINT_ROWS);
  const matches = wanted
    ? options.filter(({ label, hint, keywords }) =>
        fold([label, hint, keywords].join(' ')).includes(wanted),
      )
    : options;
  return (
    <Dialog tall title={title} onClose={onClose}>
      <TextField label={searchLabel} value={query} onChangeText={setQuery} maxLength={80} />
      {matches.length === 0 && <Announced>{t('picker.noMatch')}</Announced>}
      <View role="radiogroup" aria-label={title}>
        {matches.slice(0, rows).map((option, index) => (
          <Row
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            first={index === 0}
            title={option.label}
            detail={option.hint}
            icon={option.value === value ? Check : null}
            onPress={() => {
              onClose();
              onPick(option.value);
            }}
          />
        ))}
      </View>
      {matches.length > MOST_ROWS && <Text tone="muted">{t('picker.more')}</Text>}
    </Dialog>
  );
}
