// The phone's side of background location, with the refusals of expo-location's native modules.
// Import it before the app.
import { AppState, Platform } from 'react-native';
import { SITE } from '../crew';

const { tasks, registered } = jest.requireMock('expo-task-manager');

const DEFAULTS = { foreground: 'unasked', background: 'unasked', precise: true, switchedOn: true };

/** What the phone allows now, and what its user will `answer` when asked. */
export const gps = { ...DEFAULTS, answer: {}, starts: 0 };

const response = (scope) => ({
  granted: gps[scope] === 'granted',
  canAskAgain: gps[scope] !== 'denied',
  [Platform.OS]: {
    accuracy: { ios: ['reduced', 'full'], android: ['coarse', 'fine'] }[Platform.OS][+gps.precise],
  },
});

const ask = (scope) => async () => {
  if (gps[scope] === 'unasked') gps[scope] = gps.answer[scope] ?? 'granted';
  return response(scope);
};

export function resetGps() {
  Object.assign(gps, DEFAULTS, { answer: {}, starts: 0 });
  registered.clear();
  AppState.currentState = 'active';
  Object.assign(jest.requireMock('expo-location'), {
    getForegroundPermissionsAsync: async () => response('foreground'),
    getBackgroundPermissionsAsync: async () => response('background'),
    requestForegroundPermissionsAsync: ask('foreground'),
    requestBackgroundPermissionsAsync: ask('background'),
    hasServicesEnabledAsync: async () => gps.switchedOn,
    async startLocationUpdatesAsync(name, options) {
      if (gps.foreground !== 'granted') throw new Error('Not authorized to use location services');
      if (AppState.currentState === 'background') throw new Error('Cannot start from the background');
      gps.starts++;
      registered.set(name, options);
    },
    async stopLocationUpdatesAsync(name) {
      if (!registered.delete(name)) throw new Error(`Task '${name}' not found`);
    },
  });
}
resetGps();

export const isTracking = () => registered.size > 0;
export const trackingOptions = () => [...registered.values()][0];

const START = Date.now() - 60 * 60_000;
export const timeAt = (seconds) => new Date(START + seconds * 1000).toISOString();

/** A position so many `seconds` into the day's work, and `metres` north of the site. */
export const located = (seconds, metres = 0, accuracy = 5) => ({
  timestamp: START + seconds * 1000 + 0.25,
  coords: { latitude: SITE.lat + metres / 111_195, longitude: SITE.lng, accuracy },
});

/** Hands positions to the running task, as the system does. */
export async function deliver(...locations) {
  for (const name of [...registered.keys()]) await tasks.get(name)({ data: { locations } });
}

/** Moves the app to the front (`active`) or behind others (`background`). */
export function moveApp(state) {
  AppState.currentState = state;
  for (const listener of [...listeners]) listener(state);
}

const listeners = new Set();
AppState.addEventListener = (event, listener) => {
  if (event === 'change') listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};
