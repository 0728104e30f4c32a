import type { Services } from '@/services/services';
import { connectSqlite } from '@/services/sqlite';
import { readPreferences, writePreferences } from '@/state/preferences';

import { createFakeBilling } from './fakeBilling';
import type { Scenario } from './scenario';
import { seedDatabase } from './seed/seedDatabase';

export type PlatformServices = Omit<Services, 'billing' | 'connectDatabase'>;

/** Adds fake billing and a separate database, which `scenario` may replace. */
export function createDevServices(services: PlatformServices, scenario: Scenario): Services {
  const { keyValueStore, clock } = services;
  const cachedPlan = scenario.scenario ? 'free' : readPreferences(keyValueStore).entitlement;
  const plan = scenario.plan ?? cachedPlan;
  writePreferences(keyValueStore, { entitlement: plan });

  return {
    ...services,
    billing: createFakeBilling({ plan, outcome: scenario.store }),
    async connectDatabase() {
      const connection = await connectSqlite('rindbook-dev.db');
      if (scenario.scenario) await seedDatabase(connection, scenario, clock.now());
      return connection;
    },
  };
}
