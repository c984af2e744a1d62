import { seedDatabase } from './testServer';
import { exportWebApp, serveWebApp } from './webApp';
import { createTemporaryDatabase } from '../../server/src/testing/postgres';

/** Prepares what all tests share, and passes it to the workers through the environment. */
export default async function setUpTests() {
  const hasOwnApp = !process.env.E2E_APP_URL;
  if (hasOwnApp) await exportWebApp();
  const webApp = hasOwnApp ? await serveWebApp() : undefined;
  if (webApp) process.env.E2E_APP_URL = webApp.url;

  const template = await createTemporaryDatabase();
  process.env.E2E_TEMPLATE_DATABASE = template.name;
  const tearDown = async () => {
    webApp?.stop();
    await template.drop();
  };
  await seedDatabase(template.url).catch(async (error) => {
    await tearDown();
    throw error;
  });
  return tearDown;
}
