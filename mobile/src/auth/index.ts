export * from './account';
export { useMailedAddress } from './mailedAddress';
