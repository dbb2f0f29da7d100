export { CrashScreen as ErrorBoundary } from '../src/navigation/deadEnds';
export { RootLayout as default } from '../src/navigation/RootLayout';
