import X from 'lucide-react-native/icons/x';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../i18n';
import { Button } from './Button';
import { Heading } from './Heading';
import { InBar, Text } from './Text';
import { column, radius, space, themedStyles } from './theme';

type Props = { title: string; onClose: () => void; tall?: boolean; children: ReactNode };

/** Drawn by the app, because `Alert.alert` does nothing in a browser. Mount it to show it. */
export function Dialog({ title, onClose, tall, children }: Props) {
  const { t } = useWords();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      transparent
      visible
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* A modal is a window of its own, which the app's keyboard avoidance does not reach. */}
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.panel,
            tall && styles.tall,
            { marginTop: top + space.m, marginBottom: bottom + space.m },
          ]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {tall && <Button kind="link" icon={X} label={t('common.close')} onPress={onClose} />}
            <Heading level={2} focusOn={title}>
              {title}
            </Heading>
            <InBar value={false}>{children}</InBar>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

type ConfirmProps = Pick<Props, 'title' | 'onClose'> & {
  text: string;
  action: string;
  onConfirm: () => unknown;
};

export const Confirm = ({ title, ...question }: ConfirmProps) => (
  <Dialog title={title} onClose={question.onClose}>
    <ConfirmBody {...question} />
  </Dialog>
);

/** For a dialog that is already open: iOS cannot present one while another is closing. */
export function ConfirmBody({ text, action, onConfirm, onClose }: Omit<ConfirmProps, 'title'>) {
  const { t } = useWords();
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <>
      <Text>{text}</Text>
      <Button label={t('common.cancel')} onPress={onClose} />
      <Button kind="primary" label={action} onPress={confirm} />
    </>
  );
}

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
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.m,
    backgroundColor: colors.scrim,
  },
  panel: {
    ...column,
    flexShrink: 1,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  tall: { flex: 1 },
  content: { padding: space.l, gap: space.m },
}));
