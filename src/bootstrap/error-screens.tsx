import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { NewerDatabaseError } from '@/db/errors';
import { commonMessages } from '@/i18n/messages/common';
import { startupMessages } from '@/i18n/messages/startup';
import { DatabaseLockedError, InsecureOriginError } from '@/ports/database-connection';
import { MessageScreen } from '@/ui/message-screen';

function describeStartupError(error: unknown): { title: string; message: string } {
  if (error instanceof DatabaseLockedError) return startupMessages.locked;
  if (error instanceof NewerDatabaseError) return startupMessages.newer;
  return error instanceof InsecureOriginError ? startupMessages.insecure : startupMessages.failed;
}

export function StartupErrorScreen({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  return (
    <MessageScreen
      {...describeStartupError(error)}
      action={{ label: commonMessages.tryAgain, onPress: onRetry }}
    />
  );
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <MessageScreen
      title={commonMessages.crashTitle}
      message={commonMessages.crashMessage}
      action={{ label: commonMessages.tryAgain, onPress: resetErrorBoundary }}
    />
  );
}
