jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => require('node:crypto').randomFillSync(array),
}));

jest.mock('expo-network', () => {
  const listeners = new Set();
  let state = { isConnected: true };
  return {
    getNetworkStateAsync: async () => state,
    addNetworkStateListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setConnected(isConnected, details = {}) {
      state = { isConnected, ...details };
      listeners.forEach((listener) => listener(state));
    },
  };
});

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { scheme: 'fieldsurvey', extra: {} } },
}));
