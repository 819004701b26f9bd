export { LegalScreen as default } from '@/components/features/settings/LegalScreen';
