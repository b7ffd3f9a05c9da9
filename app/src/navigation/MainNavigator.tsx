import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hasPermission } from '@sagitta/core/tenants/permissions.ts';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { ConfirmationHost } from '../components/ConfirmationHost.tsx';
import { Column } from '../components/Layout.tsx';
import { ErrorScreen } from '../components/screen/ErrorScreen.tsx';
import { Screen } from '../components/screen/Screen.tsx';
import { IsRootScreenContext } from '../components/screen/ScreenHeader.tsx';
import { ErrorBoundary } from '../components/states/ErrorBoundary.tsx';
import { prefetchNextCase } from '../services/nextCasePrefetch.ts';
import { useMember, type CurrentMember } from '../store/memberContext.ts';
import { useIsDesktop } from '../utils/useLayout.ts';
import { BannerLayout } from './BannerLayout.tsx';
import { preloadChunks } from './preloadChunks.ts';
import {
  findParentSection,
  sectionScreens,
  stackScreens,
} from './screenRegistry.ts';
import { PermittedSectionsContext, useSections } from './sections.ts';
import { SideRail } from './SideRail.tsx';
import { TabBar } from './TabBar.tsx';
import type { ScreenDefinition } from './types.ts';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

function isPermitted(member: CurrentMember, screen: ScreenDefinition): boolean {
  return !screen.permission || hasPermission(member, screen.permission);
}

function ForbiddenScreen(): ReactNode {
  const { t } = useTranslation();
  return <ErrorScreen title={t('common.noAccess')} code="forbidden" />;
}

function FailedScreen({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('common.notLoaded')}>{children}</Screen>;
}

function getComponent(
  member: CurrentMember,
  screen: ScreenDefinition,
): ComponentType {
  return isPermitted(member, screen)
    ? (screen.component as ComponentType)
    : ForbiddenScreen;
}

function SectionNavigator(): ReactNode {
  const member = useMember();
  const isDesktop = useIsDesktop();
  const { overflow } = useSections();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, navigation, children }) => (
        <IsRootScreenContext
          value={!overflow.some((name) => name === route.name)}>
          {/* Hidden, so that the keyboard can't reach a section behind another. */}
          <Column
            grows
            style={
              navigation.getState().routes[navigation.getState().index]?.key !==
                route.key && styles.hidden
            }>
            <ErrorBoundary Frame={FailedScreen} resetKey={route.params}>
              {children}
            </ErrorBoundary>
          </Column>
        </IsRootScreenContext>
      )}
      tabBar={({ state }) =>
        !isDesktop && <TabBar activeName={state.routeNames[state.index]} />
      }>
      {sectionScreens.map((screen) => (
        <Tabs.Screen
          key={screen.name}
          name={screen.name}
          component={getComponent(member, screen)}
        />
      ))}
    </Tabs.Navigator>
  );
}

/** The signed-in app: sections in tabs or a side rail, and a stack of screens over them. */
export function MainNavigator(): ReactNode {
  const member = useMember();
  const isDesktop = useIsDesktop();
  useEffect(() => preloadChunks(), []);
  const isReader = hasPermission(member, 'cases:claim');
  useEffect(() => (isReader ? prefetchNextCase() : undefined), [isReader]);
  const permittedSections = sectionScreens
    .filter((screen) => isPermitted(member, screen))
    .map((screen) => screen.name);
  return (
    <PermittedSectionsContext value={permittedSections}>
      <Portal.Host>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) => (
            <ErrorBoundary Frame={FailedScreen} resetKey={route.params}>
              {children}
            </ErrorBoundary>
          )}
          layout={({ state: { routes }, children }) => (
            <View style={styles.shell}>
              {isDesktop && routes.at(-1)?.name !== 'ViewerWindow' && (
                <SideRail
                  activeName={
                    getFocusedRouteNameFromRoute(routes[0] ?? {}) ??
                    findParentSection(routes[1]?.name) ??
                    'Dashboard'
                  }
                />
              )}
              <BannerLayout>
                <Column grows role="main">
                  {children}
                </Column>
              </BannerLayout>
            </View>
          )}>
          <Stack.Screen name="Sections" component={SectionNavigator} />
          {stackScreens.map((screen) => (
            <Stack.Screen
              key={screen.name}
              name={screen.name}
              component={getComponent(member, screen)}
            />
          ))}
        </Stack.Navigator>
        <ConfirmationHost />
      </Portal.Host>
    </PermittedSectionsContext>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  hidden: { display: 'none' },
});
