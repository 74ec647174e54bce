import axios, { AxiosError } from 'axios';

const UNQUEUED_URLS = ['/auth/login', '/auth/logout'];
const GATEWAY_TIMEOUT = { status: 504, data: '<h1>Gateway Timeout</h1>' };

function settleExchange({ config, resolve, reject }, response) {
  if (response?.status < 400) {
    resolve(response);
  } else {
    reject(new AxiosError('Request failed', null, config, null, response));
  }
}

/**
 * The network between one phone and the server. A request, and then its
 * response, waits here until `advance` moves it, so the caller decides how the
 * phones interleave.
 */
export default class Link {
  exchanges = [];
  expiredTokens = new Set();
  lastAcceptedWrite = null;
  lastSyncPage = null;

  constructor(server) {
    this.server = server;
  }

  /** Returns the axios adapter of one process of the app. */
  createAdapter(process) {
    return config =>
      new Promise((resolve, reject) => {
        const exchange = { config, resolve, reject };
        if (process.isKilled) {
          settleExchange(exchange, null);
        } else if (UNQUEUED_URLS.includes(config.url)) {
          this.send(config).then(
            response => settleExchange(exchange, response),
            reject,
          );
        } else {
          this.exchanges.push(exchange);
        }
      });
  }

  async send({ method, url, params, data, headers }) {
    const token = headers.Authorization?.split(' ')[1];
    const response = await axios({
      baseURL: this.server.url,
      method,
      url,
      params,
      data,
      headers: {
        ...headers.toJSON(),
        ...(this.expiredTokens.has(token) && {
          Authorization: `Bearer ${this.server.expireToken(token)}`,
        }),
      },
      validateStatus: null,
    });
    if (response.status >= 500) {
      throw new Error(`${method} ${url} returned ${response.status}`);
    }
    return { status: response.status, data: response.data };
  }

  async deliverRequest(exchange, fault) {
    const { config } = exchange;
    const isWrite = config.headers.has('Idempotency-Key');
    const isDuplicated = fault === 'duplicate' && isWrite;
    [exchange.response] = await Promise.all([
      this.send(config),
      isDuplicated && this.send(config),
    ]);
    if (isWrite && exchange.response.status < 400) {
      this.lastAcceptedWrite = config;
    }
    if (config.url === '/sync' && exchange.response.status === 200) {
      this.lastSyncPage = exchange.response.data;
    }
    return isDuplicated ? 'concurrent duplicates' : 'requests';
  }

  /**
   * Moves the oldest exchange one step: to the server, or back to the phone.
   *
   * @param {'loss'|'gatewayTimeout'|'duplicate'} [fault]
   * @returns {Promise<string>} What happened, for the run's statistics.
   */
  async advance(fault) {
    const [exchange] = this.exchanges;
    if (!exchange.response && fault !== 'loss') {
      return this.deliverRequest(exchange, fault);
    }
    this.exchanges.shift();
    if (fault === 'loss') {
      settleExchange(exchange, null);
      const kind = exchange.config.url === '/auth/refresh' ? 'refresh ' : '';
      return `lost ${kind}${exchange.response ? 'responses' : 'requests'}`;
    }
    const isTimeout = fault === 'gatewayTimeout';
    settleExchange(exchange, isTimeout ? GATEWAY_TIMEOUT : exchange.response);
    return isTimeout ? 'gateway timeouts' : 'responses';
  }

  loseExchanges() {
    this.exchanges.splice(0).forEach(exchange => settleExchange(exchange));
  }
}
