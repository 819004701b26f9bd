export { PersonScreen as default } from '@/components/features/settings/PersonScreen';
