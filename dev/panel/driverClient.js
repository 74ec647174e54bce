import { SERVER_URL } from '../settings';

// fetch bypasses the axios adapter of airplane mode: the driver has a phone of their own.
async function sendRequest(path, { body, accessToken }) {
  const response = await fetch(SERVER_URL + path, {
    method: body ? 'POST' : 'GET',
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  const data = await response.json();
  if (!response.ok) {
    throw new Error(data.code);
  }
  return data;
}

/** Calls the API as the delivery app does, with the token of the driver's `login`. */
export function createDriverClient({ username, password }) {
  let accessToken;

  async function signIn() {
    const body = { identifier: username, password };
    ({ accessToken } = await sendRequest('/auth/login', { body }));
  }

  async function send(path, body) {
    if (!accessToken) {
      await signIn();
    }
    try {
      return await sendRequest(path, { body, accessToken });
    } catch (error) {
      if (error.message !== 'invalid_token') {
        throw error;
      }
      await signIn();
      return sendRequest(path, { body, accessToken });
    }
  }

  return {
    listAssignments: async () => (await send('/driver/assignments')).items,
    changeStatus: ({ id, version }, to, note) =>
      send(`/shipments/${id}/status`, { to, version, note }),
    recordFailedAttempt: ({ id }, note) =>
      send(`/shipments/${id}/failed-attempts`, { note }),
    collectCash: (shipment, { kind, amount }) =>
      send('/payments', {
        id: crypto.randomUUID(),
        shipmentId: shipment.id,
        kind,
        amount,
        method: 'cash',
      }),
  };
}
