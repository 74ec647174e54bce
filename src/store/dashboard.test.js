import { waitFor } from '@testing-library/react-native';

import {
  buildShipment,
  buildUser,
  getTimestamp,
  HERAT,
} from '../../test/factories';
import renderStoreHook from '../../test/renderStoreHook';
import { endTestSession, startTestSession } from '../../test/session';
import { getRangeEndingOn } from '../domain/calendar';
import { selectBranch } from './branches';
import { useStatusCounts } from './dashboard';
import { getToday } from './syncStore';

afterEach(endTestSession);

test("useStatusCounts follows an administrator's selected branch", async () => {
  const user = buildUser({ username: 'admin', role: 'admin', branchId: null });
  const { api } = await startTestSession({ user });
  api.stub('GET /dashboard', ({ params }) => ({
    statusCounts: { pending: params.branchId === HERAT.id ? 2 : 9 },
  }));
  selectBranch(HERAT.id);

  const { result } = renderStoreHook(() =>
    useStatusCounts(getRangeEndingOn(getToday(), 1)),
  );

  await waitFor(() => expect(result.current).toEqual({ pending: 2 }));
});

test("useStatusCounts adds the server's older days to the cached ones, once", async () => {
  const shipments = [0, 60].map(daysAgo =>
    buildShipment({
      status: 'delivered',
      statusAt: getTimestamp({ daysAgo }),
      updatedAt: getTimestamp({ daysAgo: 0 }),
    }),
  );
  const { api } = await startTestSession({ shipments });
  api.stub('GET /dashboard', {
    statusCounts: { delivered: 70, cancelled: 0, returned: 0 },
  });

  const { result } = renderStoreHook(() =>
    useStatusCounts(getRangeEndingOn(getToday(), 90)),
  );

  await waitFor(() => expect(result.current.delivered).toBe(71));
});
