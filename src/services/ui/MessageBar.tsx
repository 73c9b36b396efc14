import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useWords } from '../../shared/i18n';
import { afterPaint, Announced, Button, Icon, NoticeBar, space, Wrap } from '../../shared/ui';
import { dismissMessage, markSeen, useMessage } from '../app/messages';
import { save } from '../plan';

export function MessageBar() {
  const { t } = useWords();
  const message = useMessage();
  useEffect(() => (message ? afterPaint(() => markSeen(message)) : undefined), [message]);
  if (!message) return null;
  const { text, undo, failed } = message;
  const tone = failed ? 'error' : 'accent';
  return (
    <NoticeBar tone={tone} onClose={dismissMessage}>
      <Wrap gap="none">
        <View
          style={{ flexDirection: 'row', gap: space.s, flexGrow: 1, flexShrink: 1, flexBasis: 170 }}
        >
          <Icon glyph={failed ? CircleAlert : CircleCheck} tone={tone} />
          <Announced preset="smallStrong">{text}</Announced>
        </View>
        {undo && (
          <Button
            kind="link"
            label={t('common.undo')}
            onPress={() => save(undo, { onSaved: dismissMessage })}
          />
        )}
      </Wrap>
    </NoticeBar>
  );
}
