import { createContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { commonMessages } from '@/i18n/messages/common';

import { Button, type Action } from './button';
import { Dialog } from './dialog';
import { Text } from './text';
import { useRequiredContext } from './use-required-context';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: Action;
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

export interface Feedback {
  /** Replaces the current toast; undefined dismisses it. */
  showToast(toast: Toast | undefined): void;
  /** Asks before a destructive step, with Cancel as the prominent button. Resolves to true if confirmed. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Runs a write that has no form of its own, and reports its failure in a toast. */
  runWrite(write: () => Promise<unknown>): void;
}

const TOAST_DURATION_MS = 12_000;

const FeedbackContext = createContext<Feedback | undefined>(undefined);
export const ToastContext = createContext<Toast | undefined>(undefined);

export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, showToast] = useState<Toast>();
  const [pending, setPending] = useState<Confirmation & { resolve(isConfirmed: boolean): void }>();

  useEffect(() => {
    if (!toast || toast.isError) return undefined;
    const timer = setTimeout(() => showToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const feedback = useMemo<Feedback>(
    () => ({
      showToast,
      requestConfirmation: (confirmation) =>
        new Promise((resolve) => setPending({ ...confirmation, resolve })),
      runWrite(write) {
        write().catch((error: unknown) => {
          console.error('Write failed', error);
          showToast({ message: commonMessages.saveFailed, isError: true });
        });
      },
    }),
    [],
  );

  function settleConfirmation(isConfirmed: boolean): void {
    setPending(undefined);
    pending?.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <ToastContext value={toast}>{children}</ToastContext>
      {pending && (
        <Dialog title={pending.title} onDismiss={() => settleConfirmation(false)}>
          <Text>{pending.message}</Text>
          <Button
            variant="primary"
            label={pending.cancelLabel ?? commonMessages.cancel}
            onPress={() => settleConfirmation(false)}
          />
          <Button variant="danger" label={pending.confirmLabel} onPress={() => settleConfirmation(true)} />
        </Dialog>
      )}
    </FeedbackContext>
  );
}

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext);
}
