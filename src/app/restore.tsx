import { createLazyComponent } from '@/ui/lazy-module';

export default createLazyComponent(() => import('@/features/backup/restore-screen'), 'RestoreScreen');
