import { Stack } from 'expo-router';
import { createContext, memo, use, type ReactElement } from 'react';

import { useAppSnapshot } from '@/state/app-context';
import { useColors } from '@/ui/theme';

const HOME_ROUTE = 'index';
const TERMS_ROUTE = 'terms';
/** The routes that create the first profile. */
const SETUP_ROUTES = ['profiles/new', 'restore'];

/** The paths of the files in `src/app`. */
export const RouteFilesContext = createContext<readonly string[]>([]);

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
  const otherRoutes = use(RouteFilesContext)
    .map((path) => path.replace(/^\.\/|\.tsx$/g, ''))
    .filter((name) => !['_layout', HOME_ROUTE, TERMS_ROUTE, ...SETUP_ROUTES].includes(name));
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

export function RootLayout(): ReactElement {
  const { settings, profiles } = useAppSnapshot();
  return <GuardedStack hasAgreed={settings.termsAcceptedAt !== null} hasProfile={profiles.length > 0} />;
}
