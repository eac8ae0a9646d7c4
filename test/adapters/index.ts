import type { Adapters } from '../../src/adapters';
import type { FilePicker } from '../../src/adapters/filePicker';
import { createFakeTrackingMap, FakeDateTimePicker } from './fakeComponents';
import { createMemoryFileStore } from './memoryFileStore';
import { createMemoryLocalNotifications } from './memoryLocalNotifications';
import { createMemoryTokenStorage } from './memoryTokenStorage';

/** Adapters that keep their state in memory. Calls that would leave the app are Jest mocks. */
export function createMemoryAdapters() {
  const recenterMap = jest.fn();
  const pickFiles: FilePicker['pickFiles'] = async () => ({ status: 'cancelled' });
  const adapters = {
    apiUrl: 'http://api.test',
    tokenStorage: createMemoryTokenStorage(),
    filePicker: {
      pickFiles: jest.fn(pickFiles),
      createFormPart: async ({ uri, mimeType }) => new Blob([uri], { type: mimeType }),
    },
    fileStore: createMemoryFileStore(),
    fileViewer: {
      openFile: jest.fn(async (_path: string, _mimeType: string) => {}),
      shareFile: jest.fn(async (_path: string, _mimeType: string) => {}),
    },
    localNotifications: createMemoryLocalNotifications(),
    backgroundSync: { registerTask: jest.fn(async (_task: () => Promise<void>) => {}) },
    crashReporter: { recordError: jest.fn() },
    DateTimePicker: FakeDateTimePicker,
    TrackingMap: createFakeTrackingMap(recenterMap),
  } satisfies Adapters;
  return { ...adapters, recenterMap };
}
