import type { ComponentType } from 'react';
import type { CheckId } from '../../shared/content/ids';
import { useWords } from '../../shared/i18n';
import { Screen, Text } from '../../shared/ui';
import { useCheck, useCheckView, type CheckView } from '../plan';

/** Gives a screen its check's view. An edit can take the check off the plan while it is open. */
export function withCheck<Props extends { route: { params: { checkId: CheckId } } }>(
  Inner: ComponentType<Props & { view: CheckView }>,
) {
  return function WithCheck(props: Props) {
    const { t } = useWords();
    const { checkId } = props.route.params;
    const { name } = useCheck(checkId);
    const view = useCheckView(checkId);
    if (view) return <Inner {...props} view={view} />;
    return (
      <Screen title={name}>
        <Text>{t('checks.leftOut')}</Text>
      </Screen>
    );
  };
}
