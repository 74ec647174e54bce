import sortById from './sortById';

// Every phone chooses among the same few records, so that their writes collide.
const CANDIDATE_COUNT = 4;

export function listCandidates(collection, isSuitable) {
  const records = Array.from(collection.values()).filter(isSuitable);
  return sortById(records).slice(0, CANDIDATE_COUNT);
}

/** A unique text, by which a check finds the write on the server. */
export function createNote({ random }) {
  return `Note ${random.createId()}`;
}

export function pickBranchId({ records, random }) {
  const code = random.pickWeighted([
    [10, 'KBL'],
    [10, 'HEA'],
    [1, 'MZR'],
  ]);
  return listCandidates(records.branches, branch => branch.code === code)[0]
    ?.id;
}

export function pickDriverId({ records }) {
  const isDriver = user => user.username.endsWith('.driver');
  return listCandidates(records.users, isDriver)[0]?.id;
}

export function pickPaymentMethod({ random }) {
  return random.drawBoolean(0.8)
    ? { method: 'cash' }
    : { method: 'online', reference: 'HP-2048' };
}

export function pickCharges({ random }) {
  return {
    itemValue: random.pickItem([0, 700, 1500]),
    shippingCharge: random.pickItem([200, 350]),
    payer: random.pickItem(['sender', 'receiver']),
  };
}

export function buildExpenseValues({ app, random }) {
  const amount = random.getInteger(1, 900);
  return { category: 'fuel', amount, date: app.getToday() };
}

export function pickPhoto({ random }) {
  const photo = { uri: 'file:///receipt.png', type: 'image/png', fileSize: 70 };
  return random.pickItem([photo, null, undefined]);
}
