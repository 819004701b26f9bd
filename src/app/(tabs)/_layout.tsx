export { TabsLayout as default } from '@/components/features/shell/TabsLayout';
