export { ErrorScreen as ErrorBoundary } from '@/components/features/shell/ErrorScreen';
export { RootLayout as default } from '@/components/features/shell/RootLayout';
