import type { ComponentType } from 'react';
import { useWords } from '../shared/i18n';
import type { CheckStatus } from '../shared/screening';
import { Screen, Text } from '../shared/ui';
import type { CheckId } from '../shared/vocabulary';
import { useCheck, useStatus } from './person';

/** Gives a screen its check's status. An edit can take the check off the plan while it is open. */
export function withStatus<Props extends { route: { params: { checkId: CheckId } } }>(
  Inner: ComponentType<Props & { status: CheckStatus }>,
) {
  return function WithStatus(props: Props) {
    const { t } = useWords();
    const { checkId } = props.route.params;
    const { name } = useCheck(checkId);
    const status = useStatus(checkId);
    if (status) return <Inner {...props} status={status} />;
    return (
      <Screen title={name}>
        <Text>{t('checks.leftOut')}</Text>
      </Screen>
    );
  };
}
