import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useDependencies } from '../context/DependenciesContext';

/** Reopens the craving that was active when the previous process ended. */
export function useLaunchResume() {
  const { store } = useDependencies();
  const router = useRouter();

  useEffect(() => {
    if (store.getState().activeCraving) {
      router.navigate('/craving');
    }
  }, [store, router]);
}
