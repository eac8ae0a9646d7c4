import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure, renderAsync, renderHookAsync } from '@testing-library/react-native';
import type { ComponentType, ReactNode } from 'react';
import { VirtualizedList } from 'react-native';

import { DialogHost } from '../../src/components/DialogHost';
import { ToastHost } from '../../src/components/ToastHost';
import { ServicesProvider } from '../../src/context/ServicesContext';
import { InstantStack } from './instantStack';
import { createTestServices, type TestServicesOptions } from './testServices';

configure({ asyncUtilTimeout: 10_000 });

// A response can arrive between two steps of a test, where React requires act().
notifyManager.setNotifyFunction((notify) => act(notify));

// So can the timer on which a list updates its visible range.
const { setState } = VirtualizedList.prototype;
VirtualizedList.prototype.setState = function setStateInAct(...parameters) {
  act(() => setState.apply(this, parameters));
};

const PreviousScreen = () => null;

function createWrapper({ services }: Awaited<ReturnType<typeof createTestServices>>) {
  return function Wrapper({ children }: { children: ReactNode }) {
    return (
      <ServicesProvider services={services}>
        {children}
        <DialogHost />
        <ToastHost />
      </ServicesProvider>
    );
  };
}

interface RenderScreenOptions extends TestServicesOptions {
  params?: object;
}

/**
 * Renders a screen on top of a stack, with the real services and the toast and dialog hosts.
 * `onNavigate` receives the name and params of each screen that it opens.
 */
export async function renderScreen<Props>(
  Screen: ComponentType<Props>,
  { params, ...options }: RenderScreenOptions = {},
) {
  const context = await createTestServices(options);
  const navigationRef = createNavigationContainerRef();
  const onNavigate = jest.fn();
  await renderAsync(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ index: 1, routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
      onUnhandledAction={({ payload }) => {
        const destination = payload as { name?: string; params?: object } | undefined;
        onNavigate(destination?.name, destination?.params);
      }}
    >
      <InstantStack.Navigator>
        <InstantStack.Screen name="Previous" component={PreviousScreen} />
        <InstantStack.Screen name="Subject" component={Screen as ComponentType} />
      </InstantStack.Navigator>
    </NavigationContainer>,
    { wrapper: createWrapper(context) },
  );
  const hasGoneBack = () => navigationRef.getRootState()?.routes.length === 1;
  return { ...context, onNavigate, hasGoneBack };
}

export async function renderHookWithServices<Result>(
  useHook: () => Result,
  options?: TestServicesOptions,
) {
  const context = await createTestServices(options);
  const { result } = await renderHookAsync(useHook, { wrapper: createWrapper(context) });
  return { ...context, result };
}

export async function setOnline(isOnline: boolean) {
  await act(async () => onlineManager.setOnline(isOnline));
}
