export { StoredDataScreen as default } from '@/features/settings';
