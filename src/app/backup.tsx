import { createLazyComponent } from '@/ui/lazy-module';

export default createLazyComponent(() => import('@/features/backup/backup-screen'), 'BackupScreen');
