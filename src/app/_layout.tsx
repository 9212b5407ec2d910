export { AppStack as default } from '@/shell/app-stack';

// A link straight to another screen still has the drum to go back to.
export const unstable_settings = { anchor: '(tabs)' };
