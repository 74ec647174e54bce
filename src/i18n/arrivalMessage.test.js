import {
  KABUL,
  buildIncomingShipment,
  buildPayment,
} from '../../test/factories';
import { buildArrivalMessage } from './arrivalMessage';

function buildMessage(language, shipmentFields) {
  return buildArrivalMessage({
    shipment: buildIncomingShipment(shipmentFields),
    branch: KABUL,
    trackingUrl: 'https://karwan.example/track/1',
    language,
  });
}

test.each(['en', 'fa-AF', 'ps'])(
  'the %s message has no bidi control mark',
  language => {
    const message = buildMessage(language, {
      receiverName: '\u200Fزهرا احمدی',
    });

    expect(message).not.toMatch(/\p{Bidi_Control}/u);
  },
);

test("the branch's phone is one digit group, which right-to-left text cannot reorder", () => {
  expect(buildMessage('ps')).toContain('0202101234');
});

test("the branch is named in the message's language", () => {
  expect(buildMessage('fa-AF')).toContain('کابل مرکزی');
});

test('the amount is what the receiver still owes', () => {
  const message = buildMessage('en', {
    itemValue: 1000,
    payments: [buildPayment({ kind: 'item', amount: 300 })],
  });

  expect(message).toContain('Amount due: 700 AFN');
});

test("the sender's unpaid shipping is not asked of the receiver", () => {
  expect(buildMessage('en', { payer: 'sender' })).toContain(
    'There is nothing to pay.',
  );
});
