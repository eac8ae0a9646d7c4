import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { App } from '../App';
import { createServices } from '../src/services/createServices';
import { catchUpInBackground } from '../src/services/push/backgroundCatchUp';
import { createDevAdapters } from './createDevAdapters';
import { createTimerPushGateway } from './timerPushGateway';

// The default on a phone. In a browser, inactive tabs would otherwise stay focusable.
enableScreens();

const services = createServices(
  createDevAdapters(),
  process.env.EXPO_PUBLIC_PUSH_GATEWAY === 'timer' ? createTimerPushGateway : undefined,
);

services.adapters.backgroundSync
  .registerTask(() => catchUpInBackground(services))
  .catch(services.reportError);

registerRootComponent(() => createElement(App, { services }));
