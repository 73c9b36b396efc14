import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { View } from 'react-native';
import { onDemand } from '../../services/app/onDemand';
import { useView } from '../../services/plan';
import { useOpenForms } from '../../services/ui/forms/openForms';
import { useWords } from '../../shared/i18n';
import { column, Icon, space, Tappable, Text, themedStyles } from '../../shared/ui';
import { InBar } from '../../shared/ui/Text';
import { nameOf } from '../../shared/wording/answers';

const Switcher = onDemand(() => import('./Switcher')).screen('Switcher');

/** With two or more people, says whose screens these are, above every one of them. */
export function PersonBar() {
  const words = useWords();
  const { t } = words;
  const styles = useStyles();
  const name = nameOf({ name: useView(({ person }) => person.name) }, words);
  // Turning to someone else would drop what is being typed.
  const inForm = useOpenForms() > 0;
  const [choosing, setChoosing] = useState(false);
  return (
    <InBar value>
      <View style={styles.bar}>
        <Tappable
          role="button"
          aria-label={t('people.showing', { name })}
          disabled={inForm}
          onPress={() => setChoosing(true)}
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
          <Icon glyph={UserRound} tone="talk" size={20} />
          <Text preset="smallStrong" tone="talk" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {!inForm && <Icon glyph={ChevronDown} tone="talk" size={20} />}
        </Tappable>
      </View>
      {choosing && <Switcher onClose={() => setChoosing(false)} />}
    </InBar>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.talkSoft },
  row: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: 44,
    paddingHorizontal: space.l,
  },
  name: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
}));
