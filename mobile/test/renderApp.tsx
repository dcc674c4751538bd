import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { App } from '../src/App';
import { OverlayProvider } from '../src/components/Overlay/OverlayProvider';
import { AppTasksProvider } from '../src/hooks/useAppTasks';
import { StackNavigator } from '../src/navigation/StackNavigator';
import type { StackParamList } from '../src/navigation/types';
import { ServicesContext } from '../src/services/ServicesContext';
import type { Services } from '../src/services/types';
import { openAppStores, type AppStores } from '../src/store/appStores';
import { AppStoresContext } from '../src/store/AppStoresContext';
import { createTestServices } from './createTestServices';

export interface RenderOptions {
  services?: Partial<Services>;
  /** Runs before the first render, to add records through the stores' actions. */
  seedStores?(stores: AppStores): unknown;
}

export interface RenderResult {
  services: Services;
  stores: AppStores;
  navigation: ReturnType<typeof createNavigationContainerRef<StackParamList>>;
}

const TestStack = createNativeStackNavigator();

/** FlashList sets its state in the animation frame after its layout. */
const FRAME_DELAYS_MS = [0];
/** The tab view sets its state 32 ms after its first animation, which Jest's mock ends in 16 ms. */
const LAUNCH_DELAYS_MS = [16, 32];

/** Runs the libraries' pending timers inside `act`. Node runs timers of one delay in order. */
async function flushTimers(delaysMs: readonly number[]): Promise<void> {
  for (const delayMs of delaysMs) {
    await act(() => waitForTimeout(delayMs));
  }
}

/** Launches the whole app, as an entry point does. */
export async function renderApp(overrides?: Partial<Services>): Promise<Services> {
  const services = createTestServices(overrides);
  await renderAsync(<App services={services} />);
  await flushTimers(LAUNCH_DELAYS_MS);
  return services;
}

/** Opens one screen of the app's own stack, above the tabs. */
export function renderScreen<Name extends keyof StackParamList>(
  name: Name,
  params: StackParamList[Name],
  options: RenderOptions = {},
): Promise<RenderResult> {
  const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }];
  return renderNavigator(<StackNavigator />, routes, options);
}

/** Renders `element` as a screen with all providers. Going back unmounts it. */
export function renderComponent(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<RenderResult> {
  const navigator = (
    <TestStack.Navigator screenOptions={{ headerShown: false }}>
      <TestStack.Screen name="Previous">{() => null}</TestStack.Screen>
      <TestStack.Screen name="Current">{() => element}</TestStack.Screen>
    </TestStack.Navigator>
  );
  return renderNavigator(navigator, [{ name: 'Previous' }, { name: 'Current' }], options);
}

/** Presses the button with the label `name`, and flushes the promises that the press resolves. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
  await flushTimers(FRAME_DELAYS_MS);
}

async function renderNavigator(
  navigator: ReactElement,
  routes: { name: string; params?: object }[],
  { services: overrides, seedStores }: RenderOptions,
): Promise<RenderResult> {
  const services = createTestServices(overrides);
  const stores = await openAppStores(services);
  await seedStores?.(stores);
  const navigation = createNavigationContainerRef<StackParamList>();
  await renderAsync(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <AppStoresContext value={stores}>
          <AppTasksProvider>
            <NavigationContainer ref={navigation} initialState={{ routes }}>
              <OverlayProvider>{navigator}</OverlayProvider>
            </NavigationContainer>
          </AppTasksProvider>
        </AppStoresContext>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await flushTimers(LAUNCH_DELAYS_MS);
  return { services, stores, navigation };
}
