export { HomeScreen as default } from '@/features/check';
