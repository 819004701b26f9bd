export { TicksScreen as default } from '@/components/features/ticks/TicksScreen';
