import { randomUUID } from 'node:crypto';
import axios from 'axios';
import logins from '../../dev/logins.json';
import { getKabulDay } from '../../src/domain/calendar';

const DELIVERY_PATH = [
  'pending',
  'waiting',
  'in_transit',
  'arrived',
  'assigned',
  'out_for_delivery',
  'delivered',
];

export function getPassword(username) {
  return logins.find(login => login.username === username).password;
}

/** The demo company as other users act on it through the API. */
export default class Company {
  sessions = new Map();

  constructor(serverUrl) {
    this.serverUrl = serverUrl;
  }

  async getSession(username) {
    if (!this.sessions.has(username)) {
      const { data } = await axios.post(`${this.serverUrl}/auth/login`, {
        identifier: username,
        password: getPassword(username),
      });
      this.sessions.set(username, data);
    }
    return this.sessions.get(username);
  }

  async getUser(username) {
    return (await this.getSession(username)).user;
  }

  /** `route` is a method and a path, such as 'POST /payments'. Resolves with the response body. */
  async send(username, route, data) {
    const [method, url] = route.split(' ');
    const { accessToken } = await this.getSession(username);
    const response = await axios({
      baseURL: this.serverUrl,
      method,
      url,
      data,
      headers: { Authorization: `Bearer ${accessToken}` },
      validateStatus: null,
    });
    if (response.status >= 400) {
      throw new Error(
        `${route} as ${username} returned ${response.status}: ${JSON.stringify(response.data)}`,
      );
    }
    return response.data;
  }

  /**
   * Books a shipment between two branches, named by their logins' prefix, and advances it to
   * `status`. By default the receiver owes nothing. Other options override shipment fields.
   */
  async createShipment({
    origin = 'kabul',
    destination = 'herat',
    status = 'pending',
    ...fields
  } = {}) {
    let shipment = await this.send(`${origin}.manager`, 'POST /shipments', {
      id: randomUUID(),
      destBranchId: (await this.getUser(`${destination}.manager`)).branchId,
      senderName: 'Karim Noori',
      senderPhone: '+93798765432',
      senderCity: 'Kabul',
      receiverName: 'Zahra Ahmadi',
      receiverPhone: '+93701234567',
      receiverCity: 'Herat',
      description: 'Phone parts',
      pieces: 1,
      weightKg: 2.5,
      itemValue: 0,
      shippingCharge: 200,
      payer: 'sender',
      ...fields,
    });
    for (const to of DELIVERY_PATH.slice(
      1,
      DELIVERY_PATH.indexOf(status) + 1,
    )) {
      const branch = ['waiting', 'in_transit'].includes(to)
        ? origin
        : destination;
      const driver =
        to === 'assigned' && (await this.getUser(`${branch}.driver`));
      shipment = await this.send(
        `${branch}.manager`,
        `POST /shipments/${shipment.id}/status`,
        { to, version: shipment.version, assigneeId: driver?.id },
      );
    }
    return shipment;
  }

  /** Puts `shipments`, all booked at `origin` for one destination, in a batch, and advances it to `state`. */
  async createBatch(
    shipments,
    { origin = 'kabul', state = 'open', ...fields } = {},
  ) {
    const username = `${origin}.manager`;
    const batch = await this.send(username, 'POST /batches', {
      id: randomUUID(),
      destBranchId: shipments[0].destBranchId,
      ...fields,
    });
    await this.send(username, `POST /batches/${batch.id}/add`, {
      shipmentIds: shipments.map(({ id }) => id),
    });
    if (state === 'dispatched') {
      await this.send(username, `POST /batches/${batch.id}/dispatch`, {});
    }
    return batch;
  }

  /** Books `count` shipments with the options of `createShipment`, in the order of their codes. */
  async createShipments(count, options) {
    const shipments = [];
    while (shipments.length < count) {
      shipments.push(await this.createShipment(options));
    }
    return shipments;
  }

  /** Resolves with the server's current record of a shipment that Kabul sends or receives. */
  getShipment({ id }) {
    return this.send('kabul.manager', `GET /shipments/${id}`);
  }

  /** Changes the status at the version that `shipment` holds. Resolves with the new record. */
  changeStatus(username, { id, version }, to, fields) {
    return this.send(username, `POST /shipments/${id}/status`, {
      to,
      version,
      ...fields,
    });
  }

  /** Records a cash payment; `fields` holds at least `kind` and `amount`. */
  createPayment(username, shipment, fields) {
    return this.send(username, 'POST /payments', {
      id: randomUUID(),
      shipmentId: shipment.id,
      method: 'cash',
      ...fields,
    });
  }

  /** Records a fuel expense of today. */
  createExpense(username, amount) {
    return this.send(username, 'POST /expenses', {
      id: randomUUID(),
      category: 'fuel',
      amount,
      date: getKabulDay(Date.now()),
    });
  }

  requestPayout(username, amount) {
    return this.send(username, 'POST /payouts', { id: randomUUID(), amount });
  }

  approvePayout(id) {
    return this.send('admin', `POST /payouts/${id}/state`, { to: 'approved' });
  }

  getWallet(username) {
    return this.send(username, 'GET /wallet');
  }

  /** Reads every page of a list route, such as '/shipments'. */
  async listRecords(username, url) {
    const records = [];
    let cursor = null;
    do {
      const query = cursor ? `?cursor=${encodeURIComponent(cursor)}` : '';
      const page = await this.send(username, `GET ${url}${query}`);
      records.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return records;
  }
}
