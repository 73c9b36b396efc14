import { useNavigation, usePreventRemove } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
  type RefObject,
} from 'react';
import { Form, useForm } from 'react-final-form';
import { required } from '../../../shared/content/lookup';
import { useWords } from '../../../shared/i18n';
import { Attempts, Button, Confirm, Screen } from '../../../shared/ui';
import { holdUpdates } from '../../app/updates';
import { countAsOpen } from './openForms';
import { changedFields, useValues } from './useValues';

type Controls = {
  submit: () => void;
  /** Leaves without asking. */
  close: () => void;
  /** Does something that drops the input, after asking if there is any. */
  abandon: (then: () => void) => void;
};

const FormControls = createContext<Controls | undefined>(undefined);

export const useFormControls = (): Controls => required(use(FormControls), 'form');

export type Saving<T> = { initial: T; close: () => void };

type Props<T> = {
  initialValues: T;
  validate: (values: T) => object;
  /** Give `close` to the save as its `onSaved`, so that both are drawn in one commit. */
  onSave: (values: T, form: Saving<T>) => unknown;
  /** Closes the screen. By default it goes back. */
  onFinished?: () => void;
  children: ReactNode;
};

/** A form that is a screen of its own. It asks before typed input is lost. */
export function EditForm<T extends object>({ validate, onSave, children, ...props }: Props<T>) {
  const navigation = useNavigation();
  // Another window's save must not reset what is being typed.
  const [initialValues] = useState(props.initialValues);
  // Not state, so that the screen closes in the same frame as the save.
  const finished = useRef(false);
  function close() {
    finished.current = true;
    (props.onFinished ?? navigation.goBack)();
  }
  // The same element each time, since `Form` draws itself again as it mounts.
  const content = (
    <Controlled onClose={close}>
      {children}
      <Guard finished={finished} />
    </Controlled>
  );
  return (
    <Form<T>
      initialValues={initialValues}
      validate={validate}
      onSubmit={async (values) => void (await onSave(values, { initial: initialValues, close }))}
      subscription={{}}
    >
      {() => content}
    </Form>
  );
}

function Controlled({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const { t } = useWords();
  const form = useForm();
  const [attempts, setAttempts] = useState(0);
  const [asked, setAsked] = useState<{ action: () => void }>();
  function submit() {
    if (form.getState().hasValidationErrors) setAttempts(attempts + 1);
    else if (!form.getState().submitting) void form.submit();
  }
  function abandon(then: () => void) {
    const { values, initialValues, submitting } = form.getState();
    // A save under way cannot be called off. It closes the form itself, or says why it failed.
    if (submitting) return;
    if (changedFields(values, initialValues).length > 0) setAsked({ action: then });
    else then();
  }
  return (
    <FormControls value={{ submit, abandon, close: onClose }}>
      <Attempts value={attempts}>{children}</Attempts>
      {asked && (
        <Confirm
          title={t('common.discard.title')}
          text={t('common.discard.text')}
          action={t('common.discard.action')}
          onConfirm={asked.action}
          onClose={() => setAsked(undefined)}
        />
      )}
    </FormControls>
  );
}

function Guard({ finished }: { finished: RefObject<boolean> }) {
  const navigation = useNavigation();
  const { abandon } = useFormControls();
  usePreventRemove(useValues().changed, ({ data: { action } }) => {
    const leave = () => navigation.dispatch(action);
    if (finished.current) leave();
    else abandon(leave);
  });
  useEffect(holdUpdates, []);
  useEffect(countAsOpen, []);
  return null;
}

/** The screen of an `EditForm`, with Save as its main action. */
export function FormScreen({
  action,
  ...screen
}: ComponentProps<typeof Screen> & { action?: string }) {
  const { t } = useWords();
  const { submit } = useFormControls();
  return (
    <Screen
      {...screen}
      footer={<Button kind="primary" label={action ?? t('common.save')} onPress={submit} />}
    />
  );
}
