import { createLazyComponent } from '@/ui/lazy-module';

export default createLazyComponent(() => import('@/tracker/tracker-routes'), 'NewEntryRoute');
