import { defineScenes, DERIVED_STATES } from '../support/scenes';

defineScenes([
  { name: 'home', path: '/', states: DERIVED_STATES },
  { name: 'not-found', path: '/no-such-page' },
]);
