import { waitFor } from '@testing-library/react-native';

import renderStoreHook from '../../test/renderStoreHook';
import { endTestSession, startTestSession } from '../../test/session';
import { startApp } from './sessionStore';
import { requestPayout, useWallet } from './wallet';

afterEach(endTestSession);

test('useWallet keeps its last figures across an offline restart', async () => {
  const { api, network, services } = await startTestSession();
  api.stub('GET /wallet', { balance: 1000, available: 200 });
  const online = renderStoreHook(useWallet);
  await waitFor(() =>
    expect([...services.storage.values.keys()].join()).toContain('wallet'),
  );
  online.unmount();
  network.setConnected(false);
  await startApp(services);

  const { result } = renderStoreHook(useWallet);

  await waitFor(() =>
    expect(result.current).toMatchObject({
      data: { balance: 1000 },
      error: { code: 'offline' },
    }),
  );
});

test('requestPayout needs a connection', async () => {
  const { network } = await startTestSession();
  network.setConnected(false);

  await expect(requestPayout({ amount: 800 })).rejects.toMatchObject({
    code: 'offline',
  });
});
