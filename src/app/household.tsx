import { createLazyComponent } from '@/ui/lazy-module';

export default createLazyComponent(() => import('@/features/household/household-screen'), 'HouseholdScreen');
