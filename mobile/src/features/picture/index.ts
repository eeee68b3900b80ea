export { pickPicture, type PictureSource } from './pick';
export { CROP_RATIO, cropPicture, preparePicture, type FullPicture, type Picture } from './prepare';
