export { RootLayout as default, ErrorBoundary } from '@/bootstrap/layouts';
