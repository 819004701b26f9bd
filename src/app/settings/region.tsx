export { RegionScreen as default } from '@/components/features/settings/RegionScreen';
