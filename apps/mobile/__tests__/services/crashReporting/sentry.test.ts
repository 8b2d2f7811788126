import * as Sentry from '@sentry/react-native';

import { startCrashReporting } from '@/services/crashReporting/sentry';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';

function getOptions(dsn?: string) {
  startCrashReporting(dsn);
  return jest.mocked(Sentry.init).mock.lastCall![0];
}

test('Sentry is disabled without a DSN', () => {
  expect(getOptions().enabled).toBe(false);
});

test('reportError passes the error to Sentry', () => {
  const error = new Error('failure');

  startCrashReporting(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('an event is scrubbed although its SDK metadata has a cycle', () => {
  const sdkProcessingMetadata: Record<string, unknown> = {};
  sdkProcessingMetadata.scope = sdkProcessingMetadata;
  const event = { type: undefined, message: 'MKG1:secret', sdkProcessingMetadata };

  expect(getOptions(DSN).beforeSend!(event, {})).toMatchObject({ message: 'MKG1:[masked]' });
});

test('a breadcrumb is scrubbed', () => {
  const breadcrumb = { category: 'xhr', data: { url: '/join/K7M2PQ9X' } };

  expect(getOptions(DSN).beforeBreadcrumb!(breadcrumb)?.data).toEqual({ url: '/join/[masked]' });
});

test('a console breadcrumb is dropped', () => {
  expect(getOptions(DSN).beforeBreadcrumb!({ category: 'console', message: 'text' })).toBeNull();
});
