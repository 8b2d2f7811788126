import { create } from 'axios';

import { createApiPushGateway } from '@/services/push/pushGateway';

function createGateway() {
  const adapter = jest.fn(async (config) => ({ status: 204, statusText: '', data: '', headers: {}, config }));
  return { gateway: createApiPushGateway(create({ adapter })), getRequest: () => adapter.mock.lastCall![0] };
}

test('register sends the token and its platform', async () => {
  const { gateway, getRequest } = createGateway();

  await gateway.register('device-token', 'android');

  expect(getRequest()).toMatchObject({
    method: 'put',
    url: '/me/push-token',
    data: '{"token":"device-token","platform":"android"}',
  });
});

test('unregister deletes the token', async () => {
  const { gateway, getRequest } = createGateway();

  await gateway.unregister();

  expect(getRequest()).toMatchObject({ method: 'delete', url: '/me/push-token' });
});
