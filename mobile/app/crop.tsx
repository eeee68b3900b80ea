export { CropScreen as default } from '@/features/check';
