/** Fails before the first test, with one message, when the machine lacks what the tests need. */
import { createTemporaryDatabase, dropDatabase } from '../dev/stack/database';
import { assertServerPackagesInstalled, findChromium } from '../dev/stack/prerequisites';
import { runEntryPoint } from '../dev/stack/setupError';

runEntryPoint(async () => {
  assertServerPackagesInstalled();
  await dropDatabase(await createTemporaryDatabase());
  findChromium();
});
