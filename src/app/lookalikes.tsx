export { LookalikesScreen as default } from '@/components/features/guides/LookalikesScreen';
