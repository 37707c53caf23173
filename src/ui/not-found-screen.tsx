import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { commonMessages } from '@/i18n/messages/common';

import { MessageScreen } from './message-screen';

export function NotFoundScreen(): ReactElement {
  return (
    <MessageScreen
      title={commonMessages.notFoundTitle}
      message={commonMessages.notFoundMessage}
      action={{ label: commonMessages.goHome, onPress: () => router.dismissTo('/') }}
    />
  );
}
