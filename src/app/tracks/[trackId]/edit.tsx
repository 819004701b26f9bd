export { EditTrackScreen as default } from '@/components/features/ticks/EditTrackScreen';
