import createConfig from '@/app.config';

const originalEnvironment = { ...process.env };

function setProductionEnvironment(apiUrl?: string) {
  Object.assign(process.env, { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl });
}

afterEach(() => {
  Object.assign(process.env, originalEnvironment);
});

test.each([undefined, '', 'api.example.com', 'http://api.example.com'])(
  'a production build fails with the API URL %p',
  (apiUrl) => {
    setProductionEnvironment(apiUrl);

    expect(createConfig).toThrow('needs EXPO_PUBLIC_API_URL to be an HTTPS URL');
  },
);

test('a production build accepts an HTTPS API URL', () => {
  setProductionEnvironment('https://api.example.com');

  expect(createConfig().name).toBe('Damson');
});
