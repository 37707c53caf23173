import type { AppWindow } from '@/ports/app-window';

export const browserAppWindow: AppWindow = {
  getPath: () => location.pathname,
  applyTheme(preference, backgroundColor) {
    document.documentElement.dataset.theme = preference;
    for (const element of document.querySelectorAll('meta[name="theme-color"]'))
      element.setAttribute('content', backgroundColor);
    // index.html reads this copy before the database opens, so that a dark override never flashes white.
    if (preference === 'system') localStorage.removeItem('theme');
    else localStorage.setItem('theme', preference);
  },
};
