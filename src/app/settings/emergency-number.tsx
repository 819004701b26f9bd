export { EmergencyNumberScreen as default } from '@/components/features/settings/EmergencyNumberScreen';
