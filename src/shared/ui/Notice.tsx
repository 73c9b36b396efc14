import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { use, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Beside } from './Layout';
import { announce } from './platform';
import { Attempts, Revealed } from './scrolling';
import { Text, type Props as TextProps } from './Text';
import { radius, space, themedStyles } from './theme';

/** Text that appears after an action, and that a screen reader speaks at once. */
export function Announced(props: TextProps & { children: string }) {
  useEffect(() => announce(props.children), [props.children]);
  return <Text role="alert" {...props} />;
}

/** It scrolls itself into view, so that it is never left under the footer or the keyboard. */
export const FieldError = ({ children }: { children: string | undefined }) =>
  children ? <ShownError message={children} /> : null;

const ShownError = ({ message }: { message: string }) => (
  <Revealed again={use(Attempts)}>
    <Beside lead={<Icon glyph={CircleAlert} tone="error" />}>
      <Announced preset="strong" tone="error">
        {message}
      </Announced>
    </Beside>
  </Revealed>
);

type Props = {
  text: string;
  tone?: 'accent' | 'attention' | 'error';
  icon?: Glyph;
  announced?: boolean;
  /** With no box, for a standing reminder. */
  plain?: boolean;
  children?: ReactNode;
};

export function Notice({ text, tone = 'accent', icon = Info, announced, plain, children }: Props) {
  const styles = useStyles();
  const Message = announced ? Announced : Text;
  return (
    <View style={!plain && [styles.notice, styles[tone]]}>
      <Beside lead={<Icon glyph={icon} tone={tone} size={20} />}>
        <Message preset="small">{text}</Message>
        {children}
      </Beside>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: { borderRadius: radius.control, padding: space.m },
  accent: { backgroundColor: colors.accentSoft },
  attention: { backgroundColor: colors.attentionSoft },
  error: { backgroundColor: colors.errorSoft },
}));
