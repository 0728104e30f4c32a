import { createTestApp } from './testDevice';
import { insertSampleData } from '../../dev/seed/sampleData';

/** A paid app with the sample data of the preview. */
export async function createSampleApp() {
  const testApp = await createTestApp({ plan: 'pro' });
  await testApp.app.database.runTransaction((db) => insertSampleData(db, new Date()));
  return testApp;
}
