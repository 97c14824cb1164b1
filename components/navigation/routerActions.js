import { router } from 'expo-router';

export function navigateHome() {
  router.dismissTo('/');
}

/** Goes to Home when the screen was opened by a link and has no predecessor. */
export function navigateBack() {
  if (router.canGoBack()) {
    router.back();
  } else {
    navigateHome();
  }
}
