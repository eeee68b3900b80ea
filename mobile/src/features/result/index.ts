export { ResultScreen } from './ResultScreen';
export { ScreenshotScreen } from './ScreenshotScreen';
