export { CheckingScreen as default } from '@/features/check';
