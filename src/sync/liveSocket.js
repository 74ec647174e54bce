import { getRetryDelay } from './backoff';

const TOKEN_REJECTED_CLOSE_CODE = 4401;

/** Keeps the WebSocket open, over which the server announces changes. */
export function createLiveSocket({
  client,
  WebSocket,
  onLiveChange,
  onChange,
}) {
  let socket = null;
  let isEnabled = false;
  let failureCount = 0;
  let reconnectTimer = null;

  function handleMessage({ data }) {
    const { type } = JSON.parse(data);
    if (type === 'ready') {
      failureCount = 0;
      onLiveChange(true);
    }
    // Changes made while the socket was closed were not announced.
    if (type === 'ready' || type === 'changed') {
      onChange();
    }
  }

  async function handleClose(code, token) {
    socket = null;
    onLiveChange(false);
    if (code === TOKEN_REJECTED_CLOSE_CODE) {
      // After a failed refresh, the next connection is rejected and tries again.
      await client.renewAccessToken(token).catch(() => {});
    }
    if (isEnabled && !socket) {
      reconnectTimer = setTimeout(open, getRetryDelay(failureCount));
      failureCount += 1;
    }
  }

  /** Connects at once, unless a socket is already open or connecting. */
  function open() {
    isEnabled = true;
    clearTimeout(reconnectTimer);
    if (socket) {
      return;
    }
    const token = client.getAccessToken();
    socket = new WebSocket(`${client.serverUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = ({ code }) => handleClose(code, token);
  }

  function close() {
    isEnabled = false;
    clearTimeout(reconnectTimer);
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
      onLiveChange(false);
    }
  }

  return { open, close };
}
