import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useStored } from '../../services/storage';
import { useWords } from '../../shared/i18n';
import { Card, Row, Section } from '../../shared/ui';
import { nameOf } from '../../shared/wording/answers';

/** Someone alone sees only "Add someone". */
export function People() {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const people = useStored((state) => state.people);
  const listed = people.length > 1 || people[0]?.name ? people : [];
  const rows = (
    <Card kind="list">
      {listed.map((person, index) => (
        <Row
          small
          key={person.id}
          first={index === 0}
          title={nameOf(person, words)}
          action={t('common.change')}
          onPress={() => navigate('Person', { id: person.id })}
        />
      ))}
      <Row
        small
        first={listed.length === 0}
        icon={UserRoundPlus}
        title={t('people.add')}
        onPress={() => navigate('Person')}
      />
    </Card>
  );
  return listed.length > 0 ? <Section title={t('people.title')}>{rows}</Section> : rows;
}
