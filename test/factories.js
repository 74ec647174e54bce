import { getKabulDay } from '../src/domain/calendar';
import { createId } from '../src/domain/identifiers';

export const PASSWORD = 'correct-password';

export const KABUL = {
  id: 'branch-kabul',
  code: 'KBL',
  name: 'Kabul Central',
  city: 'Kabul',
  phone: '+93202101234',
  translations: { 'fa-AF': { name: 'کابل مرکزی', city: 'کابل' } },
};

export const HERAT = {
  id: 'branch-herat',
  code: 'HEA',
  name: 'Herat',
  city: 'Herat',
  phone: null,
  translations: { 'fa-AF': { name: 'هرات', city: 'هرات' } },
};

/** A receipt photo as the image picker returns it. */
export const PHOTO = {
  uri: 'file:///receipt.jpeg',
  type: 'image/jpeg',
  fileSize: 1000,
};

let lastCodeNumber = 0;

function createCode(prefix, digitCount = 6) {
  lastCodeNumber += 1;
  return prefix + String(lastCodeNumber).padStart(digitCount, '0');
}

export function getTimestamp({ daysAgo = 0 } = {}) {
  return new Date(Date.now() - daysAgo * 24 * 60 * 60 * 1000).toISOString();
}

export function buildUser(overrides) {
  return {
    id: createId(),
    name: 'Farid Ahmadi',
    username: 'farid',
    role: 'manager',
    branchId: KABUL.id,
    phone: '+93700000001',
    email: null,
    active: true,
    language: 'en',
    ...overrides,
  };
}

export const MANAGER = buildUser({ id: 'user-manager' });

export const SUPERVISOR = buildUser({ username: 'laila', role: 'supervisor' });

export const DRIVER = buildUser({
  id: 'user-driver',
  name: 'Jawad Safi',
  username: 'jawad',
  role: 'driver',
  phone: '+93700000002',
});

/** The parsed values of the shipment form. */
export function buildShipmentValues(overrides) {
  return {
    destBranchId: HERAT.id,
    senderName: 'Ahmad Karimi',
    senderPhone: '+93701234567',
    senderCity: 'Kabul',
    receiverName: 'Zahra Noori',
    receiverPhone: '+93799876543',
    receiverCity: 'Herat',
    description: 'Dried fruit',
    pieces: 1,
    weightKg: 2.5,
    itemValue: 0,
    shippingCharge: 200,
    payer: 'sender',
    notes: '',
    ...overrides,
  };
}

/** A Pending shipment from Kabul to Herat. */
export function buildShipment(overrides) {
  const createdAt = overrides?.createdAt ?? getTimestamp();
  const id = overrides?.id ?? createId();
  const payments = overrides?.payments ?? [];
  return {
    ...buildShipmentValues(),
    id,
    code: createCode('KBL-'),
    tempCode: null,
    trackingToken: createId(),
    originBranchId: KABUL.id,
    status: 'pending',
    statusAt: createdAt,
    batchId: null,
    isMissing: false,
    assigneeId: null,
    assigneeName: null,
    assignedAt: null,
    recipientName: null,
    cancelNote: null,
    createdBy: MANAGER.id,
    createdByName: MANAGER.name,
    createdAt,
    updatedAt: createdAt,
    version: 1,
    returnRecord: null,
    ...overrides,
    payments: payments.map(payment => ({ ...payment, shipmentId: id })),
  };
}

export function buildShipments(count) {
  return Array.from({ length: count }, () => buildShipment());
}

/** An Arrived shipment from Herat to Kabul. */
export function buildIncomingShipment(overrides) {
  return buildShipment({
    code: createCode('HEA-'),
    originBranchId: HERAT.id,
    destBranchId: KABUL.id,
    status: 'arrived',
    ...overrides,
  });
}

export function buildPayment(overrides) {
  return {
    id: createId(),
    shipmentId: null,
    branchId: KABUL.id,
    kind: 'item',
    amount: 100,
    method: 'cash',
    reference: null,
    collectedBy: MANAGER.id,
    collectedByName: MANAGER.name,
    isDriverCash: false,
    handoverId: null,
    at: getTimestamp(),
    state: 'recorded',
    voidReason: null,
    ...overrides,
  };
}

export function buildBatch(overrides) {
  return {
    id: createId(),
    code: createCode('KBL-B', 4),
    originBranchId: KABUL.id,
    destBranchId: HERAT.id,
    shipmentIds: [],
    state: 'open',
    vehiclePlate: null,
    driverPhone: null,
    createdAt: getTimestamp(),
    dispatchedAt: null,
    receivedAt: null,
    ...overrides,
  };
}

/** A dispatched batch from Herat to Kabul. */
export function buildIncomingBatch(overrides) {
  return buildBatch({
    originBranchId: HERAT.id,
    destBranchId: KABUL.id,
    state: 'dispatched',
    ...overrides,
  });
}

export function buildExpense(overrides) {
  return {
    id: createId(),
    branchId: KABUL.id,
    category: 'fuel',
    amount: 250,
    date: getKabulDay(Date.now()),
    note: '',
    hasReceipt: false,
    createdBy: MANAGER.id,
    createdByName: MANAGER.name,
    createdAt: getTimestamp(),
    ...overrides,
  };
}

export function buildNotification(overrides) {
  return {
    id: createId(),
    userId: MANAGER.id,
    kind: 'shipments_delivered',
    params: { count: 2 },
    target: { type: 'shipments', id: null },
    createdAt: getTimestamp(),
    readAt: null,
    ...overrides,
  };
}
