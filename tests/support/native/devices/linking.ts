jest.mock('expo-linking', () => {
  const listeners = new Set();
  let latest = null;
  return {
    getLinkingURL: () => latest,
    clearInitialURL: () => void (latest = null),
    openURL: jest.fn(async () => true),
    openSettings: jest.fn(async () => {}),
    addEventListener(_type, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    /** The person taps a link, whether or not the app is running. */
    tap(url) {
      latest = url;
      listeners.forEach((listener) => listener({ url }));
    },
  };
});
