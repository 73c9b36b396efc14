import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { useWords } from '../../shared/i18n';
import { Announced, Button, Icon, NoticeBar, space, Wrap } from '../../shared/ui';
import { dismissMessage, useMessage } from '../app/messages';
import { save } from '../plan';

export function MessageBar() {
  const { t } = useWords();
  const message = useMessage();
  if (!message) return null;
  const { text, undo } = message;
  return (
    <NoticeBar onClose={dismissMessage}>
      <Wrap gap="none">
        <View
          style={{ flexDirection: 'row', gap: space.s, flexGrow: 1, flexShrink: 1, flexBasis: 170 }}
        >
          <Icon glyph={CircleCheck} />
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
