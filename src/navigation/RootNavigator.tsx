import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { Activity, useEffect, useState, type ReactElement } from 'react';

import { ScreenVisibilityContext } from '../components/ModalWindow';
import { useSession } from '../hooks/session';
import { AdministratorScreen } from '../screens/auth/AdministratorScreen';
import { getAccessKey } from '../services/session/getAccessKey';
import { closeDialog } from '../utils/dialog';
import { AuthNavigator } from './AuthNavigator';
import { getLinkingOptions } from './linking';
import { navigationTheme } from './navigationOptions';
import { navigationRef, openPendingTarget } from './notificationRouter';
import { RootStack } from './RootStack';

const HOME_STATE: InitialState = { routes: [{ name: 'Tabs' }] };

export function RootNavigator(): ReactElement {
  const { status, user } = useSession();
  const isSignedIn = status === 'signedIn';
  // The launch URL is the initial state of the first sign-in only; a later one starts on the tabs.
  const [isLaunchLinkHandled, setIsLaunchLinkHandled] = useState(false);

  // A dialog belongs to the screen that opened it, which a change of session hides or removes.
  useEffect(() => closeDialog(false), [status]);

  // `onReady` does not run again when the same user returns after session expiry.
  useEffect(() => {
    if (isSignedIn) openPendingTarget();
  }, [isSignedIn]);

  function handleReady(): void {
    setIsLaunchLinkHandled(true);
    openPendingTarget();
  }

  return (
    <>
      {user && (
        // After session expiry the screens stay hidden with their state and without their effects,
        // so the same user returns to them. The key discards them for any other identity.
        <Activity key={getAccessKey(user)} mode={isSignedIn ? 'visible' : 'hidden'}>
          {user.role === 'admin' ? (
            <AdministratorScreen />
          ) : (
            <NavigationContainer
              ref={navigationRef}
              theme={navigationTheme}
              linking={getLinkingOptions(user.role)}
              initialState={isLaunchLinkHandled ? HOME_STATE : undefined}
              documentTitle={{ enabled: false }}
              onReady={handleReady}
            >
              <ScreenVisibilityContext value={isSignedIn}>
                <RootStack role={user.role} />
              </ScreenVisibilityContext>
            </NavigationContainer>
          )}
        </Activity>
      )}
      {(status === 'signedOut' || status === 'expired') && <AuthNavigator />}
    </>
  );
}
