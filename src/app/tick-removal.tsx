export { TickRemovalScreen as default } from '@/components/features/ticks/TickRemovalScreen';
