import type { ReactNode } from 'react';

import { commonMessages } from '@/i18n/messages/common';
import type { QueryState } from '@/state/use-database-query';
import { Button } from '@/ui/button';
import { MessageScreen } from '@/ui/message-screen';
import { Notice } from '@/ui/notice';

interface QueryResultProps<T> {
  query: QueryState<T>;
  /** True if `children` render a whole screen, so that a failure fills the screen too. */
  isScreen?: boolean;
  children(data: T): ReactNode;
}

/** Renders nothing while `query` loads, an explanation if it failed, and `children` with its data. */
export function QueryResult<T>({ query, isScreen, children }: QueryResultProps<T>): ReactNode {
  if (query.status === 'loading') return null;
  if (query.status === 'ready') return children(query.data);
  const action = { label: commonMessages.tryAgain, onPress: query.retryQuery };
  if (isScreen)
    return (
      <MessageScreen title={commonMessages.crashTitle} message={commonMessages.readFailed} action={action} />
    );
  return (
    <Notice isAlert message={commonMessages.readFailed}>
      <Button {...action} />
    </Notice>
  );
}
