import { NavigationContainerRefContext } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useContext } from 'react';
import type { RootRoutes } from './routes';

/**
 * For a component of a preloaded screen that only opens other screens. `useAppNavigation` returns
 * another object when that screen opens, which would render the component again.
 */
export function useRootNavigation(): Pick<NativeStackNavigationProp<RootRoutes>, 'navigate'> {
  return useContext(NavigationContainerRefContext)!;
}
