import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useDependencies } from '../context/DependenciesContext';

/** Reopens the craving and the photo form that were open when the previous process ended. */
export function useLaunchResume() {
  const { store } = useDependencies();
  const router = useRouter();

  useEffect(() => {
    const { activeCraving, photoDraft } = store.getState();
    if (activeCraving) {
      router.navigate('/craving');
    }
    if (photoDraft) {
      router.navigate(photoDraft.href);
    }
  }, [store, router]);
}
