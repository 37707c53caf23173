import { createLazyComponent } from '@/ui/lazy-module';

export default createLazyComponent(() => import('@/features/timeline/timeline-screen'), 'TimelineScreen');
