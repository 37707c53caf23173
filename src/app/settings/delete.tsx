import { createLazyComponent } from '@/ui/lazy-module';

export default createLazyComponent(() => import('@/features/settings/delete-all-screen'), 'DeleteAllScreen');
