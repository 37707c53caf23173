import { createLazyComponent } from '@/ui/lazy-module';

export default createLazyComponent(() => import('@/features/terms/terms-screen'), 'TermsScreen');
