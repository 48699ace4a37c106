export {
  RootLayout as default,
  RootFailure as ErrorBoundary,
  ROOT_SETTINGS as unstable_settings,
} from '@/features/shell/RootLayout';
