import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncBanner } from '../components/sync/SyncBanner';
import { dismissQuestion } from '../components/ui';
import { useBackgroundTracking } from '../hooks/useBackgroundTracking';
import { useCaptureRecovery } from '../hooks/useCaptureRecovery';
import { useDraftRecovery } from '../hooks/useFieldDrafts';
import { useAreaExpiry } from '../hooks/useOfflineAreas';
import { useTaskNotices } from '../hooks/useTaskNotices';
import { useMe } from '../hooks/workspace';
import { colors, fonts } from '../theme';
import './coveredScreens';
import { HomeTabs } from './HomeTabs';
import { linkingFor } from './linking';
import type { RootParams, StackParams } from './params';
import type { RouteDef } from './routeDef';
import { accessRoutes } from './routes/access';
import { adminRoutes } from './routes/admin';
import { mapRoutes } from './routes/map';
import { mediaRoutes } from './routes/media';
import { offlineRoutes } from './routes/offline';
import { taskRoutes } from './routes/tasks';

const Stack = createNativeStackNavigator<RootParams>();

const ROUTES = Object.entries({
  ...taskRoutes,
  ...mediaRoutes,
  ...mapRoutes,
  ...offlineRoutes,
  ...adminRoutes,
  ...accessRoutes,
}) as [keyof StackParams, RouteDef][];

const face = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });
const theme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
  },
  fonts: {
    regular: face(fonts.regular),
    medium: face(fonts.semibold),
    bold: face(fonts.semibold),
    heavy: face(fonts.bold),
  },
};

const withBanner = ({ children }: { children: ReactElement }) => (
  <View style={styles.fill}>
    <SyncBanner />
    {children}
  </View>
);

/** What runs for as long as someone is signed in. Apart, so that its updates redraw nothing else. */
function Background() {
  useTaskNotices();
  useDraftRecovery();
  useCaptureRecovery();
  useBackgroundTracking();
  useAreaExpiry();
  return null;
}

export function SignedIn() {
  const me = useMe();
  const routes = useMemo(() => ROUTES.filter(([, { allowed }]) => allowed?.(me) ?? true), [me]);
  const linking = useMemo(() => linkingFor(routes), [routes]);
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      // A browser's Back button can take away the screen that asked.
      onStateChange={linking.enabled ? dismissQuestion : undefined}
      documentTitle={{ formatter: (options, route) => `${options?.title ?? route?.name} · Field Survey` }}
    >
      <Background />
      <Stack.Navigator screenOptions={{ headerShadowVisible: false, headerBackButtonDisplayMode: 'minimal' }}>
        <Stack.Screen name="Home" component={HomeTabs} options={{ headerShown: false }} />
        {routes.map(([name, { component, title, noBanner }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title }}
            layout={noBanner ? undefined : withBanner}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
