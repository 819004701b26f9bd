export { NewTrackScreen as default } from '@/components/features/ticks/NewTrackScreen';
