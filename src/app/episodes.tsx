import { createLazyComponent } from '@/ui/lazy-module';

export default createLazyComponent(() => import('@/features/episodes/episodes-screen'), 'EpisodesScreen');
