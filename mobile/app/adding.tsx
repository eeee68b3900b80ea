export { AddingScreen as default } from '@/features/check';
