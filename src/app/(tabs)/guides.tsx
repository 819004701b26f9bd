export { GuidesScreen as default } from '@/components/features/guides/GuidesScreen';
