import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { commonMessages } from '@/i18n/messages/common';
import { useAppSnapshot } from '@/state/app-context';
import { MessageScreen } from '@/ui/message-screen';
import { useColors } from '@/ui/theme';
import { useRequiredContext } from '@/ui/use-required-context';

import { AppProviders, StartupContext } from './app-providers';
import { AppTheme } from './app-theme';

const HOME_ROUTE = 'index';
const TERMS_ROUTE = 'terms';
/** The routes that create the first profile. */
const SETUP_ROUTES = ['profiles/new', 'restore'];

function renderScreen(name: string): ReactElement {
  return <Stack.Screen key={name} name={name} />;
}

/** No link skips Terms, and without a profile every link opens Create Profile. A new route is guarded by default. */
const GuardedStack = memo(function GuardedStack({
  hasAgreed,
  hasProfile,
}: {
  hasAgreed: boolean;
  hasProfile: boolean;
}): ReactElement {
  const { routeNames } = useRequiredContext(StartupContext);
  const otherRoutes = routeNames.filter((name) => ![HOME_ROUTE, TERMS_ROUTE, ...SETUP_ROUTES].includes(name));
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().ground } }}>
      <Stack.Protected guard={hasAgreed && hasProfile} redirectTo={hasAgreed ? SETUP_ROUTES[0] : TERMS_ROUTE}>
        {[HOME_ROUTE, ...otherRoutes].map(renderScreen)}
      </Stack.Protected>
      <Stack.Protected guard={hasAgreed} redirectTo={TERMS_ROUTE}>
        {SETUP_ROUTES.map(renderScreen)}
      </Stack.Protected>
      {renderScreen(TERMS_ROUTE)}
    </Stack>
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
  const { appWindow, result } = useRequiredContext(StartupContext);
  return (
    <AppTheme appWindow={appWindow} preference={result?.store?.snapshot.settings.theme}>
      <MessageScreen
        title={commonMessages.crashTitle}
        message={commonMessages.crashMessage}
        action={{ label: commonMessages.tryAgain, onPress: () => void retry() }}
      />
    </AppTheme>
  );
}
