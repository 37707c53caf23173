import type { ThemePreference } from '@/domain/settings';

/** The parts of the platform's window that lie outside React's tree. */
export interface AppWindow {
  /** Returns the path in the address bar. Absent where there is none. */
  getPath?(): string;
  /** Applies the theme to system chrome and native pickers. */
  applyTheme(preference: ThemePreference, backgroundColor: string): void;
  /** Called once the first screen can be drawn. Absent where there is no splash screen. */
  hideSplashScreen?(): void;
}
