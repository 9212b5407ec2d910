export { AppStack as default } from '@/shell/app-stack';
export { CrashPage as ErrorBoundary } from '@/shell/dead-ends';

// A link straight to another screen still has the drum to go back to.
export const unstable_settings = { anchor: '(tabs)' };
