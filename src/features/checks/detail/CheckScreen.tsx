import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import History from 'lucide-react-native/icons/history';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentType } from 'react';
import type { CheckView } from '../../../services/plan';
import { withCheck } from '../../../services/ui/withCheck';
import type { CheckId } from '../../../shared/content/ids';
import { useWords } from '../../../shared/i18n';
import {
  AfterFirstPaint,
  BottomBar,
  Button,
  CheckIcon,
  Screen,
  ScrollToTop,
  Text,
} from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/navigation';
import { QuitHelpRow } from '../QuitHelp';
import {
  AddResult,
  DeclineButton,
  DeclinedNotice,
  DropReturnDate,
  OpenQuestions,
  VerdictLink,
} from './CheckActions';
import { Notes } from '../../../services/ui/Notes';
import { StatusBlock } from './StatusBlock';

type Props = ScreenProps<'Check'> & { WhereToGo: ComponentType<{ view: CheckView }> };

export const CheckScreen = withCheck<Props>(function Check({ navigation, view, WhereToGo }) {
  const { t } = useWords();
  const { check, status } = view;
  const { checkId } = status;
  return (
    <Screen
      title={check.name}
      icon={<CheckIcon described check={check} size={56} />}
      corner={
        <Button
          kind="link"
          icon={Plus}
          label={t('record.add')}
          onPress={() => navigation.navigate('Record', { checkId })}
        />
      }
      bar={<Parts checkId={checkId} />}
    >
      <ScrollToTop on={`${status.reason} ${status.nextDue}`} />
      <Text preset="small" tone="muted" style={{ marginTop: -4 }}>
        {check.summary}
      </Text>
      <StatusBlock view={view} />
      <AddResult view={view} />
      <VerdictLink view={view} />
      <DropReturnDate view={view} />
      <DeclinedNotice view={view} />
      <Notes errand={view.errands[0]} kind="bookingNotes" />
      <WhereToGo view={view} />
      <AfterFirstPaint>
        <OpenQuestions view={view} />
        {check.offersQuitLine && <QuitHelpRow />}
        <DeclineButton view={view} />
      </AfterFirstPaint>
    </Screen>
  );
});

const PARTS = [
  ['HowTo', ListOrdered],
  ['Expect', Eye],
  ['Rule', BookOpen],
  ['History', History],
  ['Symptoms', HeartPulse],
] as const;

/** The rest of what there is to know, each one tap away. */
function Parts({ checkId }: { checkId: CheckId }) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  return (
    <BottomBar
      items={PARTS.map(([part, icon]) => ({
        icon,
        label: t(`test.parts.${part}`),
        onPress: () => navigate(part, { checkId }),
      }))}
    />
  );
}
