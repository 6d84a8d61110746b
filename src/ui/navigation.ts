import { router } from 'expo-router';

/** A screen that a link opened directly may have nothing behind it; the chart is shown then. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
