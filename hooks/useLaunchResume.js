import { useNavigation, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '../context/DependenciesContext';

/**
 * Reopens the craving and the photo form that were open when the previous process ended. The tabs
 * call it: they are unfocused when a link has opened the app.
 */
export function useLaunchResume() {
  const { store } = useDependencies();
  const navigation = useNavigation();
  // The global router throws until the first render has finished.
  const router = useRouter();

  const reopenScreens = useEffectEvent(() => {
    const { activeCraving, photoDraft } = store.getState();
    const isOpenedByLink = !navigation.isFocused();
    if (activeCraving) {
      router.navigate('/craving');
    }
    // The form would cover the widget's timer, so its draft stays stored for the next launch.
    if (photoDraft && !isOpenedByLink) {
      router.navigate(photoDraft.href);
    }
  });
  useEffect(() => reopenScreens(), []);
}
