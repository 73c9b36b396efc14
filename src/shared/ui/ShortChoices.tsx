import { View } from 'react-native';
import type { Language } from '../i18n/languages';
import type { GroupProps, Option } from './Choice';
import { memoControl } from './memoControl';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { MIN_TARGET, radius, space, themedStyles } from './theme';

type Look = 'chip' | 'segment';

type ChoiceProps = Pick<Option<never>, 'label' | 'language'> & {
  look: Look;
  checked: boolean;
  onPress: () => void;
};

const Choice = memoControl(function Choice({
  look,
  label,
  language,
  checked,
  onPress,
}: ChoiceProps) {
  const styles = useStyles();
  const chosenTone = look === 'chip' ? 'onAccent' : 'accent';
  return (
    <Tappable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      style={({ pressed }) => [
        styles.choice,
        styles[look],
        checked && styles[`${look}Chosen`],
        pressed && styles.pressed,
      ]}
    >
      <Text
        preset={checked || look === 'chip' ? 'smallStrong' : 'small'}
        tone={checked ? chosenTone : 'text'}
        language={language}
      >
        {label}
      </Text>
    </Tappable>
  );
});

function ShortChoices<T>({ look, ...group }: GroupProps<T> & { look: Look }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={group.label} style={[styles.group, styles[`${look}s`]]}>
      {group.options.map(({ value, label, language }) => (
        <Choice
          key={label}
          {...{ look, label, language }}
          checked={value === group.value}
          onPress={() => group.onChange(value)}
        />
      ))}
    </View>
  );
}

/** Many short choices, such as years, that wrap over a few lines. */
export const Chips = <T,>(props: GroupProps<T>) => <ShortChoices {...props} look="chip" />;

/** Two or three short choices on one line. */
export const Segments = <T,>(props: GroupProps<T>) => <ShortChoices {...props} look="segment" />;

/** Each language under its own name, so that it can be found from the other. */
export const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'fr', label: 'Français', language: 'fr' },
  { value: 'en', label: 'English', language: 'en' },
];

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  choice: {
    maxWidth: '100%',
    minHeight: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    borderWidth: 2,
  },
  pressed: { opacity: 0.6 },

  chips: { gap: space.s },
  chip: { minWidth: 80, borderColor: colors.line, backgroundColor: colors.card },
  chipChosen: { borderColor: colors.accent, backgroundColor: colors.accent },

  segments: { borderRadius: radius.control, backgroundColor: colors.neutralSoft },
  segment: { flexGrow: 1, minWidth: 64, borderColor: 'transparent' },
  segmentChosen: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
