export { RootLayout as default } from '@/components/app/RootLayout';

// A route that opens from a link or a notification has the tabs below it.
export const unstable_settings = { anchor: '(tabs)' };
