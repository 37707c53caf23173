import { createLazyComponent } from '@/ui/lazy-module';

export default createLazyComponent(() => import('@/features/csv/import-screen'), 'ImportScreen');
