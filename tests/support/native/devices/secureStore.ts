// `values` is the keychain. While `keychain.locked`, every call fails, as on an iPhone before its first unlock.
jest.mock('expo-secure-store', () => {
  const values = new Map();
  const keychain = { locked: false, accessibility: undefined };
  const unlocked =
    (work) =>
    async (...args) => {
      if (keychain.locked) throw new Error('User interaction is not allowed.');
      return work(...args);
    };
  return {
    values,
    keychain,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: unlocked((key) => values.get(key) ?? null),
    setItemAsync: unlocked((key, value, options) => {
      values.set(key, value);
      keychain.accessibility = options?.keychainAccessible;
    }),
    deleteItemAsync: unlocked((key) => void values.delete(key)),
  };
});
