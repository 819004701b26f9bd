export { CaptureScreen as default } from '@/components/features/capture/CaptureScreen';
