import { createLazyComponent } from '@/ui/lazy-module';

export default createLazyComponent(() => import('@/features/settings/water-goal-screen'), 'WaterGoalScreen');
