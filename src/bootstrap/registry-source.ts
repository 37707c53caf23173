import { medicineCard } from '@/features/doses/medicine-card';
import type { RegistrySource } from '@/tracker/registry';
import { createLazyModule } from '@/ui/lazy-module';

export const registrySource: RegistrySource = {
  leadCard: medicineCard,
  registryModule: createLazyModule(async () => (await import('./registry')).registry),
};
