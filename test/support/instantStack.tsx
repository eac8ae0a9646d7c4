import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { ReactNode } from 'react';

function InstantStackNavigator({ children }: { children: ReactNode }) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, { children });
  const focusedRoute = state.routes[state.index]!;
  return <NavigationContent>{descriptors[focusedRoute.key]!.render()}</NavigationContent>;
}

/** A stack without transitions, whose animation frames would update state outside act(). */
export const InstantStack = createNavigatorFactory(InstantStackNavigator)();
