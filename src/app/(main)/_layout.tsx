export { AppStack as default } from '@/bootstrap/layouts';
