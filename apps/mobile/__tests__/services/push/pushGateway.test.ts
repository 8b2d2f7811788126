import { createApi } from '@/services/api';
import { createApiPushGateway } from '@/services/push/pushGateway';

const send = jest.fn();
const gateway = createApiPushGateway(createApi(send));

test('register sends the token and its platform', async () => {
  await gateway.register('device-token', 'android');

  expect(send).toHaveBeenLastCalledWith({
    method: 'PUT',
    url: '/me/push-token',
    data: { token: 'device-token', platform: 'android' },
  });
});

test('unregister deletes the token', async () => {
  await gateway.unregister();

  expect(send).toHaveBeenLastCalledWith({ method: 'DELETE', url: '/me/push-token' });
});
