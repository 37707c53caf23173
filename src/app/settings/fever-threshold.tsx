import { createLazyComponent } from '@/ui/lazy-module';

export default createLazyComponent(
  () => import('@/features/settings/fever-threshold-screen'),
  'FeverThresholdScreen',
);
