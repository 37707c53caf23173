import { createLazyComponent } from '@/ui/lazy-module';

export default createLazyComponent(() => import('@/features/report/report-screen'), 'ReportScreen');
