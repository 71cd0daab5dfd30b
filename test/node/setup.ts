jest.mock('expo-network', () => jest.requireActual('../support/networkMock'));
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  jest.requireActual('../support/networkMock').setConnected(true);
});
