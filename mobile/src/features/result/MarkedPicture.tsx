export { default as MarkedPicture } from './SkiaPicture';
