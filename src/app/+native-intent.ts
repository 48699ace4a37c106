export { redirectSystemPath } from '@/features/import/openWith';
