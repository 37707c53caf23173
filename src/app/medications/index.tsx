import { createLazyComponent } from '@/ui/lazy-module';

export default createLazyComponent(
  () => import('@/features/medications/medication-list-screen'),
  'MedicationListScreen',
);
