import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import '@/i18n';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/state/useApp';

const routes = require.context('../app');

export function registerApp(services: Services): void {
  // The root layout hides the splash screen once the database is open.
  void preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
