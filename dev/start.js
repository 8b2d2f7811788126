const { concurrently } = require('concurrently');

const API_PORT = process.env.API_PORT ?? '8000';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';

const { result } = concurrently(
  [
    { name: 'api', command: 'poetry -C apps/server run python -m dev_server', env: { API_PORT } },
    {
      name: 'expo',
      command: `expo start dev/mobile --port ${EXPO_PORT} {@}`,
      env: { EXPO_PUBLIC_API_PORT: API_PORT },
    },
  ],
  // Expo prints its QR code and reads its shortcuts only when it is attached to the terminal.
  {
    raw: true,
    additionalArguments: process.argv.slice(2),
    killOthersOn: ['failure', 'success'],
    successCondition: 'first',
  },
);

// The command that failed has already printed its reason.
result.catch(() => {
  process.exitCode = 1;
});
