import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useWords } from '../i18n';
import { searchOf } from '../wording/fold';
import type { Option } from './Choice';
import { Dialog } from './Dialog';
import { IncrementalList } from './IncrementalList';
import type { Glyph } from './Icon';
import { Announced } from './Notice';
import { Row } from './Row';
import { Text } from './Text';
import { TextField } from './TextField';
import { space } from './theme';

const FIRST_PAINT_ROWS = 8;
const ROWS_AT_A_TIME = 16;

type Options<T> = readonly (Option<T> & { otherNames?: string[] })[];

type Matches<T> = {
  options: Options<T>;
  message?: string;
  /** Listed beneath, for when the search has it wrong. */
  others?: { title: string; options: Options<T> };
};

type Props<T> = {
  title: string;
  options: Options<T>;
  value: T | undefined;
  searchLabel: string;
  /** Replaces the search by name. */
  search?: (query: string) => Matches<T>;
  onPick: (value: T) => void;
  onClose: () => void;
};

/** A searchable list in a dialog. Mount it to show it. A new title clears the search. */
export const Picker = <T,>(props: Props<T>) => (
  <Dialog tall title={props.title} onClose={props.onClose}>
    <SearchableList key={props.title} {...props} />
  </Dialog>
);

function SearchableList<T>(props: Props<T>) {
  const { title, options, value, searchLabel, search, onPick, onClose } = props;
  const { t } = useWords();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed).trim();
  const byName = useMemo(
    () => searchOf(options, ({ label, otherNames = [] }) => [label, ...otherNames]),
    [options],
  );

  const list = useMemo(() => {
    const matches: Matches<T> = query && search ? search(query) : { options: byName(query) };
    const { others, message = matches.options.length ? '' : t('picker.noMatch') } = matches;
    const rows = (some: Options<T>, icon: Glyph | null) =>
      some.map((option, index) => (
        <Row
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          first={index === 0}
          title={option.label}
          detail={option.hint}
          icon={option.value === value ? Check : icon}
          onPress={() => {
            onClose();
            onPick(option.value);
          }}
        />
      ));
    const rest = others?.options.length
      ? [<Subtitle key="others">{others.title}</Subtitle>, ...rows(others.options, null)]
      : [];
    return (
      <>
        {message ? <Announced>{message}</Announced> : null}
        <View role="radiogroup" aria-label={title}>
          <IncrementalList key={query} first={FIRST_PAINT_ROWS} step={ROWS_AT_A_TIME}>
            {[...rows(matches.options, query ? ChevronRight : null), ...rest]}
          </IncrementalList>
        </View>
      </>
    );
  }, [byName, onClose, onPick, query, search, t, title, value]);

  return (
    <>
      <TextField label={searchLabel} value={typed} onChangeText={setTyped} maxLength={80} />
      {list}
    </>
  );
}

const Subtitle = ({ children }: { children: string }) => (
  <Text preset="smallStrong" tone="muted" style={{ marginTop: space.xl }}>
    {children}
  </Text>
);
