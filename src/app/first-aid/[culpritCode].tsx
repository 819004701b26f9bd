export { ArticleScreen as default } from '@/components/features/guides/ArticleScreen';
