import { scrubReport } from '@/services/crashReporting/scrubReport';

test.each([
  ['No account for mara+shop@example.com.', 'No account for [masked].'],
  ['jürgen@bücher.example', '[masked]'],
  ['/code?email=mara%40example.com', '/code?email=[masked]'],
  ['Authorization: Bearer abc.def-ghi', 'Authorization: Bearer [masked]'],
  ['expired eyJhbGciOi.eyJzdWIi.c2ln', 'expired [masked]'],
  ['cannot draw MKG1:a1B2c3D4e5F6g7H8i9J0k1L2m3N4o5_-', 'cannot draw MKG1:[masked]'],
  ['code 042917 was refused', 'code [masked] was refused'],
  ['damson://join/K7M2PQ9X', 'damson://join/[masked]'],
  ['{"password":"two \\"words\\"","code":"K7M2PQ9X"}', '{"password":"[masked]","code":"[masked]"}'],
])('masks %s', (message, expected) => {
  expect(scrubReport({ message })).toEqual({ message: expected });
});

test.each([
  'Request failed with status code 503',
  'timeout of 10000ms exceeded',
  '/lists/12345678-1234-4234-8234-123456789012/items',
  'node_modules/@tanstack/query-core/build/query.js',
])('keeps %s', (message) => {
  expect(scrubReport({ message })).toEqual({ message });
});

test('masks a sensitive key whatever its value', () => {
  const report = { extra: { refreshToken: 'opaque', firstName: 'Mara', status: 401 } };

  expect(scrubReport(report)).toEqual({
    extra: { refreshToken: '[masked]', firstName: '[masked]', status: 401 },
  });
});

test('masks text inside nested arrays', () => {
  const report = { exception: { values: [{ value: 'mara@example.com', stacktrace: null }] } };

  expect(scrubReport(report)).toEqual({ exception: { values: [{ value: '[masked]', stacktrace: null }] } });
});

test('keeps a release name that resembles an e-mail address', () => {
  const report = { release: 'app.damson.shopper@1.0.beta+1' };

  expect(scrubReport(report)).toEqual(report);
});

test('does not mutate its argument', () => {
  const report = { message: 'mara@example.com' };

  scrubReport(report);

  expect(report.message).toBe('mara@example.com');
});
