import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { RootParams } from './params';
import type { RouteDef } from './routeDef';

/** After a reload or a pasted address, Back leads where it would have: to Settings, or to the task. */
const withWayBack: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const opened = state?.routes[1];
  if (!opened) return state;
  const tab = path.startsWith('/settings/') ? 'Settings' : 'Tasks';
  const home = { name: 'Home', state: { routes: [{ name: tab }] } };
  const { taskId } = (opened.params ?? {}) as { taskId?: string };
  const task = taskId && opened.name !== 'TaskDetail' ? [{ name: 'TaskDetail', params: { taskId } }] : [];
  return { index: task.length + 1, routes: [home, ...task, opened] };
};

export function linkingFor(routes: [name: string, route: RouteDef][]): LinkingOptions<RootParams> {
  const Home = { screens: { Tasks: '', Map: 'map', Reports: 'reports', Settings: 'settings' } };
  const screens = { Home, ...Object.fromEntries(routes.map(([name, { path }]) => [name, path])) };
  return {
    // On a phone the only links are personal links, which the session handles.
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: { initialRouteName: 'Home', screens },
    getStateFromPath: withWayBack,
  };
}
