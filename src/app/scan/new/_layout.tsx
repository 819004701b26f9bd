export { NewScanLayout as default } from '@/components/features/capture/NewScanLayout';
