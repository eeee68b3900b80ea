export { ScreenshotScreen as default } from '@/features/result';
