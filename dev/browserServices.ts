import { randomUUID } from 'expo-crypto';
import { Dimensions } from 'react-native';

import type { SqlConnection } from '@/lib/sqlConnection';
import { systemClock } from '@/services/clock';
import { getDeviceLocale } from '@/services/deviceLocale';
import { createKeyValueStore } from '@/services/keyValueStore';
import type { Services } from '@/services/services';

import { createDevServices } from './devServices';
import { createFakeDevice } from './fakeDevice';
import { parseScenario, SCENARIO_PARAMETERS } from './scenario';

/** Removes the scenario from the address, so that a reload keeps the data. */
function takeScenarioFromUrl() {
  const url = new URL(window.location.href);
  const scenario = parseScenario(url.search);
  for (const parameter of SCENARIO_PARAMETERS) url.searchParams.delete(parameter);
  window.history.replaceState(null, '', url);
  return scenario;
}

/** The benchmark reads the count from `window.rindbookCounters`. */
function countQueries(connection: SqlConnection): SqlConnection {
  const counters = { queryCount: 0 };
  Object.assign(window, { rindbookCounters: counters });
  return {
    ...connection,
    query(statement, parameters) {
      counters.queryCount += 1;
      return connection.query(statement, parameters);
    },
  };
}

/** A browser has no font scale. The layout tests set one, and scale the text to match. */
function reportSimulatedFontScale(): void {
  Dimensions.addEventListener('change', ({ window: metrics }) => {
    metrics.fontScale = Reflect.get(window, 'rindbookFontScale') ?? 1;
  });
}

export function createBrowserServices(): Services {
  reportSimulatedFontScale();
  const services = createDevServices(
    {
      ...createFakeDevice(),
      createId: randomUUID,
      keyValueStore: createKeyValueStore(),
      clock: systemClock,
      locale: getDeviceLocale(),
    },
    takeScenarioFromUrl(),
  );
  // Browser tests and the console control the stand-ins through this global.
  Object.assign(window, { rindbookServices: services });
  return {
    ...services,
    connectDatabase: async () => countQueries(await services.connectDatabase()),
  };
}
