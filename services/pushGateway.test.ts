import { setUpTestPhone } from '@/testing/testPhone';

const phone = setUpTestPhone();

it('sends new tokens with PATCH', async () => {
  phone.api.routes['PATCH /trackings/t1'] = { status: 204 };

  await phone.services.pushGateway.updateTokens('t1', { pushToken: 'new' });

  expect(phone.api.requests).toMatchObject([
    { line: 'PATCH /trackings/t1', body: { pushToken: 'new' } },
  ]);
});

it('does not take a captive portal’s page for a sent stop', async () => {
  phone.api.routes['DELETE /trackings/t1'] = { body: '<html>Sign in to the Wi-Fi</html>' };

  await expect(phone.services.pushGateway.stopTracking('t1')).rejects.toMatchObject({
    kind: 'invalid_response',
  });
});

it('rejects a list that is not an array, which would otherwise end every tracking', async () => {
  phone.api.routes['GET /trackings'] = { body: { portal: true } };

  await expect(phone.services.pushGateway.listTrackings()).rejects.toMatchObject({
    kind: 'invalid_response',
  });
});
