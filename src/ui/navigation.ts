import { router } from 'expo-router';

/** Returns to the previous screen, or to Home if the screen was opened by a link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens `pathname` for one profile, which need not be the active one. Parameters hold ids only. */
export function navigateForProfile(
  pathname: string,
  profileId: string,
  parameters?: Record<string, string>,
): void {
  router.navigate({ pathname, params: { profile: profileId, ...parameters } });
}
