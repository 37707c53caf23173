import { createLazyComponent } from '@/ui/lazy-module';

export default createLazyComponent(() => import('@/features/settings/settings-screen'), 'SettingsScreen');
