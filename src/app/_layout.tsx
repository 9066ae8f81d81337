export { RootLayout as default } from '../features/launch/RootLayout';
export { RecoveryScreen as ErrorBoundary } from '../features/launch/RecoveryScreen';
