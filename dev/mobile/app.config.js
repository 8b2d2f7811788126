/** The development app adds the browser preview. `apps/mobile/app.config.ts` is what ships. */
module.exports = {
  name: 'Damson (development)',
  slug: 'damson-development',
  scheme: 'damson',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};
