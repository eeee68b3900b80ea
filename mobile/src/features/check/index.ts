export { CheckingScreen } from './CheckingScreen';
export { CropScreen } from './CropScreen';
export { clearDraft } from './draft';
export { HomeScreen } from './HomeScreen';
export { useIncomingShare } from './incomingShare';
export { resumeWaitingCheck } from './start';
export { useScreenshotSweep } from './verdictArrival';
