import { registerDevMenuItems } from 'expo-dev-client';
import { DevSettings } from 'react-native';

import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';

import { createDevServices } from './devServices';
import { parseScenario } from './scenario';

const PENDING_SCENARIO_KEY = 'dev.pendingScenario';

const MENU_SCENARIOS = [
  'scenario=empty',
  'scenario=sample&plan=pro',
  'scenario=large&plan=pro',
  'plan=free',
  'plan=pro',
  'plan=lifetime',
  'store=cancel',
  'store=fail',
  'store=slow',
  'store=pending',
  'store=unavailable',
];

/** The real adapters with fake billing. The development menu reloads the app into a scenario. */
export function createPhoneServices(): Services {
  const services = createDeviceServices();
  const { keyValueStore } = services;
  const scenario = parseScenario(keyValueStore.getString(PENDING_SCENARIO_KEY) ?? '');
  keyValueStore.set(PENDING_SCENARIO_KEY, '');

  void registerDevMenuItems(
    MENU_SCENARIOS.map((queryString) => ({
      name: queryString,
      callback() {
        keyValueStore.set(PENDING_SCENARIO_KEY, queryString);
        DevSettings.reload();
      },
    })),
  );
  return createDevServices(services, scenario);
}
