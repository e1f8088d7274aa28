import Constants from 'expo-constants';

/** Set when the app is built. No link can change it. */
export const serverUrl = (): string => String(Constants.expoConfig?.extra?.apiUrl ?? '').replace(/\/+$/, '');
