import { getServices, setServices, type AppServices } from '../src/services/services';
import { createMockNotifications } from './notifications';

/** Installs services for a signed-in user. A test adds the others with `overrideServices`. */
export function resetServices(): void {
  const auth = {
    authStateReady: async () => {},
    currentUser: { uid: 'test-user', getIdToken: async () => 'id-token' },
  };
  setServices({
    apiUrl: 'https://api.example.com',
    auth,
    notifications: createMockNotifications(),
    setColorScheme: jest.fn(),
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(),
    },
  } as unknown as AppServices);
}

export function overrideServices(overrides: Partial<AppServices>): void {
  setServices({ ...getServices(), ...overrides });
}
