import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { memo, type ComponentProps, type ReactElement } from 'react';

import { commonMessages } from '@/i18n/messages/common';
import { useAppSnapshot } from '@/state/app-context';
import { MessageScreen } from '@/ui/message-screen';
import { useColors } from '@/ui/theme';

import { AppProviders } from './app-providers';

export function AppStack({ children }: Pick<ComponentProps<typeof Stack>, 'children'>): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().ground } }}>
      {children}
    </Stack>
  );
}

/** No link skips Terms, and without a profile every link opens Create Profile. */
const GuardedStack = memo(function GuardedStack({
  hasAgreed,
  hasProfile,
}: {
  hasAgreed: boolean;
  hasProfile: boolean;
}): ReactElement {
  return (
    <AppStack>
      <Stack.Protected guard={hasAgreed && hasProfile} redirectTo={hasAgreed ? 'profiles/new' : 'terms'}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={hasAgreed} redirectTo="terms">
        <Stack.Screen name="profiles/new" />
        <Stack.Screen name="restore" />
      </Stack.Protected>
      <Stack.Screen name="terms" />
    </AppStack>
  );
});

function RootStack(): ReactElement {
  const { settings, profiles } = useAppSnapshot();
  return <GuardedStack hasAgreed={settings.termsAcceptedAt !== null} hasProfile={profiles.length > 0} />;
}

export function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <MessageScreen
      title={commonMessages.crashTitle}
      message={commonMessages.crashMessage}
      action={{ label: commonMessages.tryAgain, onPress: () => void retry() }}
    />
  );
}
