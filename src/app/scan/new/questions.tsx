export { QuestionsScreen as default } from '@/components/features/questions/QuestionsScreen';
