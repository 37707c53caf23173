import { createLazyComponent } from '@/ui/lazy-module';

export default createLazyComponent(() => import('@/features/profiles/profile-screens'), 'EditProfileScreen');
