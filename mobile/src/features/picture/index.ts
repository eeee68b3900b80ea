export { SCREEN_RATIO, sendableHeight } from './parts';
export { interruptedPick, pickPicture, preparePicked, type PictureSource } from './pick';
export { cropPicture, discardPicture, preparePicture, type FullPicture, type Picture } from './prepare';
