import { usePreventRemove } from 'expo-router';
import { useFormik, type FormikErrors, type FormikHelpers } from 'formik';
import { createContext, use, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';

import { commonMessages } from '@/i18n/messages/common';
import { formMessages } from '@/i18n/messages/form';

import { Button } from '../button';
import { useFeedback } from '../feedback';
import { navigateBack } from '../navigation';
import { Notice } from '../notice';
import { Screen } from '../screen';
import type { ScreenProps } from '../screen-frame';
import { Caption } from '../text';
import type { FormErrors, FormResult } from './field-result';
import { FocusTargetsContext, type FocusTarget } from './input-focus';
import { FormStateContext, type FormState } from './use-form-field';

/** Keeps a form open after a submission, with errors to show or values to change. */
export interface Rejection<Values> {
  errors?: FormErrors;
  values?: Partial<Values>;
}

interface FormScreenProps<Values, Output> extends Pick<
  ScreenProps,
  'title' | 'owner' | 'hasBackButton' | 'children'
> {
  /** Read once, when the form opens. */
  initialValues: Values;
  /** Defaults to "Save for" and the owner's name. */
  submitLabel?: string;
  isDestructive?: boolean;
  /** A line that stays visible above the button. */
  pinnedNote?: string;
  parseValues(values: Values): FormResult<Output>;
  /** If the promise rejects, the form reports a failed save and keeps its input. */
  onSubmit(output: Output, values: Values): Promise<Rejection<Values> | undefined | void>;
  /** Leaves the screen. Defaults to going back. */
  onClose?(): void;
}

/** `navigate` defaults to the form's `onClose`. */
type CloseForm = (navigate?: () => void) => void;

const CloseFormContext = createContext<CloseForm>(navigateBack);

/** Returns a function that leaves the form without asking about unsaved changes, as after a deletion. */
export function useCloseForm(): CloseForm {
  return use(CloseFormContext);
}

/** Every form: validates on submit, saves once per tap sequence, and asks before discarding changes. */
export function FormScreen<Values extends object, Output>(
  props: FormScreenProps<Values, Output>,
): ReactElement {
  const {
    title,
    owner,
    hasBackButton,
    submitLabel,
    isDestructive,
    pinnedNote,
    parseValues,
    onSubmit,
    onClose = navigateBack,
    children,
  } = props;
  const { requestConfirmation, showToast } = useFeedback();
  const [initialValues] = useState(props.initialValues);
  const [hasFailed, setFailed] = useState(false);
  // Set once the form may be left. Navigation follows in an effect, after the removal guard is off.
  const [exit, setExit] = useState<{ navigate(): void }>();
  const [focusTargets] = useState(() => new Map<string, FocusTarget | undefined>());
  const isSubmitting = useRef(false);

  async function submitValues(values: Values, helpers: FormikHelpers<Values>): Promise<void> {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    setFailed(false);
    try {
      const result = parseValues(values);
      const rejection: Rejection<Values> | undefined | void = result.errors
        ? result
        : await onSubmit(result.value, values);
      if (!rejection) return setExit({ navigate: onClose });
      helpers.setErrors((rejection.errors ?? {}) as unknown as FormikErrors<Values>);
      // Focusing the first invalid input also scrolls it into view.
      focusTargets.get(Object.keys(rejection.errors ?? {})[0] ?? '')?.focus();
      for (const [name, value] of Object.entries(rejection.values ?? {}))
        void helpers.setFieldValue(name, value);
    } catch (error) {
      console.error('Form submission failed', error);
      setFailed(true);
    }
    isSubmitting.current = false;
  }

  const formik = useFormik({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: submitValues,
  });

  const { values: currentValues, errors, setFieldValue, setFieldError, submitForm } = formik;
  const formState = useMemo(
    (): FormState<object> => ({
      values: currentValues,
      // Formik types errors as strings, but stores any value.
      errors: errors as unknown as FormErrors,
      updateValues(changes) {
        for (const [name, value] of Object.entries(changes)) {
          void setFieldValue(name, value);
          setFieldError(name, undefined);
        }
      },
      submitForm: () => void submitForm(),
    }),
    [currentValues, errors, setFieldValue, setFieldError, submitForm],
  );

  usePreventRemove(formik.dirty && !exit, ({ repeat }) => {
    void requestConfirmation({
      title: formMessages.discardTitle,
      message: formMessages.discardMessage,
      confirmLabel: formMessages.discard,
      cancelLabel: formMessages.keepEditing,
    }).then((isConfirmed) => isConfirmed && setExit({ navigate: repeat }));
  });
  useEffect(() => exit?.navigate(), [exit]);
  // A toast about an earlier entry, shown above this form's button, would read as its result.
  useEffect(() => showToast(undefined), [showToast]);

  const footer = (
    <>
      {hasFailed && <Notice isAlert tone="danger" message={commonMessages.saveFailed} />}
      {!formik.isValid && (
        <Caption color="danger" isCentered>
          {formMessages.checkFields}
        </Caption>
      )}
      {!!pinnedNote && <Caption isCentered>{pinnedNote}</Caption>}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel ?? (owner ? commonMessages.saveFor(owner.name) : commonMessages.save)}
        onPress={formState.submitForm}
      />
    </>
  );
  return (
    <Screen title={title} owner={owner} hasBackButton={hasBackButton} footer={footer}>
      <FormStateContext value={formState}>
        <CloseFormContext value={(navigate = onClose) => setExit({ navigate })}>
          <FocusTargetsContext value={focusTargets}>{children}</FocusTargetsContext>
        </CloseFormContext>
      </FormStateContext>
    </Screen>
  );
}
