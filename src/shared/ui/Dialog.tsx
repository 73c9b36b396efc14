import X from 'lucide-react-native/icons/x';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../i18n';
import { Button } from './Button';
import { DelayedButton } from './DelayedButton';
import { Heading } from './Heading';
import { lastTapY } from './Tappable';
import { InBar, Text } from './Text';
import { column, radius, space, themedStyles } from './theme';

type Question = { text: string; action: string; onConfirm: () => unknown };

type Props = {
  title: string;
  onClose: () => void;
  tall?: boolean;
  /** Takes the children's place. iOS cannot present one dialog while another is closing. */
  question?: Question;
  children?: ReactNode;
};

/** Drawn by the app, because `Alert.alert` does nothing in a browser. Mount it to show it. */
export function Dialog(props: Props) {
  const styles = useStyles();
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      transparent
      visible
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      {/* A modal is a window of its own, which the app's keyboard avoidance does not reach. */}
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        {/* Each new title or question starts from the top. */}
        <Panel key={props.question ? 'question' : props.title} {...props} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

function Panel({ title, onClose, tall, question, children }: Props) {
  const { t } = useWords();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [finger] = useState(() => question && lastTapY());
  const { atFoot, lift } = clearOf(finger, height);
  return (
    <View
      style={[
        styles.room,
        atFoot && styles.atFoot,
        { marginTop: top + space.m, marginBottom: Math.max(bottom, lift) + space.m },
      ]}
    >
      <View style={[styles.panel, tall && styles.tall]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {tall && <Button kind="link" icon={X} label={t('common.close')} onPress={onClose} />}
          <Heading level={2} focusOn={title}>
            {title}
          </Heading>
          <InBar value={false}>
            {question ? <Answers {...question} onClose={onClose} /> : children}
          </InBar>
        </ScrollView>
      </View>
    </View>
  );
}

/**
 * Where a question stands, so that its last button is not under the finger that asked for it.
 * Centred, that button is in the window's lower half. At the foot, it is in the lowest third.
 * A finger lower than that has the whole panel lifted above it.
 */
function clearOf(finger = 0, windowHeight: number) {
  const isLow = finger > (windowHeight * 2) / 3;
  return {
    atFoot: !isLow && finger > windowHeight / 2,
    lift: isLow ? windowHeight - finger + space.m : 0,
  };
}

function Answers({ text, action, onConfirm, onClose }: Question & Pick<Props, 'onClose'>) {
  const { t } = useWords();
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <>
      <Text>{text}</Text>
      <Button label={t('common.cancel')} onPress={onClose} />
      <DelayedButton label={action} onPress={confirm} />
    </>
  );
}

type ConfirmProps = Pick<Props, 'title' | 'onClose'> & Question;

export const Confirm = ({ title, onClose, ...question }: ConfirmProps) => (
  <Dialog title={title} onClose={onClose} question={question} />
);

type ConfirmedProps = Omit<ComponentProps<typeof Button>, 'onPress'> &
  Omit<ConfirmProps, 'onClose'>;

/** A button that asks before it acts. */
export function ConfirmedButton({ title, text, action, onConfirm, ...button }: ConfirmedProps) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title={title}
          text={text}
          action={action}
          onConfirm={onConfirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, paddingHorizontal: space.m, backgroundColor: colors.scrim },
  room: { flex: 1, justifyContent: 'center' },
  atFoot: { justifyContent: 'flex-end' },
  panel: {
    ...column,
    flexShrink: 1,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  tall: { flex: 1 },
  content: { padding: space.l, gap: space.m },
}));
