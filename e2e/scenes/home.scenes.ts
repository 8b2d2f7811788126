import { defineScenes, DERIVED_STATES, type Scene } from '../support/scenes';
import { rewriteResponse, type FieldRewriter } from '../support/sceneStates';

const corruptTitle: FieldRewriter = (key, value) => (key === 'title' ? {} : value);
const corruptItems: FieldRewriter = (key, value) => (key === 'items' ? [null] : value);

/** Opens `path` with a malformed response from `apiPath`, which throws during rendering. */
function createCrashScene(name: string, path: string, apiPath: string, rewriteField: FieldRewriter): Scene {
  return {
    name,
    path: async ({ page, api }) => {
      await page.route(api.url + apiPath, (route) => rewriteResponse(route, rewriteField));
      return path;
    },
    interact: async ({ page, phone }) => {
      await page.getByText('Something went wrong').waitFor();
      // React and the crash reporter log the expected error.
      phone.problems.length = 0;
    },
  };
}

defineScenes([
  { name: 'home', path: '/', states: DERIVED_STATES },
  {
    name: 'home-first-visit',
    account: 'new',
    path: async ({ api }) => {
      await api.send('PATCH', '/me', { isSetupComplete: true });
      return '/';
    },
  },
  createCrashScene('crash-in-tab', '/', '/campaigns', corruptTitle),
  createCrashScene('crash-in-stack', '/loyalty', '/rewards', corruptTitle),
  createCrashScene('crash-in-layout', '/', '/campaigns', corruptItems),
  { name: 'not-found', path: '/no-such-page' },
]);
