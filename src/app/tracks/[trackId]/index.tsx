export { TrackScreen as default } from '@/components/features/ticks/TrackScreen';
