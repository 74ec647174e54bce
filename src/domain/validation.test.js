import { parseForm, PAYOUT_FIELDS, SHIPMENT_FIELDS } from './validation';

test.each([
  ['shippingCharge', '1,500', 1500],
  ['shippingCharge', '۱٬۵۰۰', 1500],
  ['shippingCharge', ' 1 500 ', 1500],
  ['shippingCharge', '٢٥٠', 250],
  ['itemValue', '', 0],
  ['weightKg', '2.5', 2.5],
  ['weightKg', '2,5', 2.5],
  ['weightKg', '۲٫۵', 2.5],
  ['weightKg', '0,250', 0.25],
  ['weightKg', '۱٬۵۰۰', 1500],
  ['senderPhone', '۰۷۰۱۲۳۴۵۶۷', '+93701234567'],
  ['senderName', ' كريم ', 'كريم'],
])('%s accepts "%s"', (field, text, value) => {
  expect(SHIPMENT_FIELDS[field](text)).toEqual({ value });
});

test.each([
  ['shippingCharge', '1.5', { code: 'not_whole' }],
  ['shippingCharge', '1,5', { code: 'not_whole' }],
  ['shippingCharge', '10,00', { code: 'not_whole' }],
  ['shippingCharge', '1,0000', { code: 'not_whole' }],
  ['shippingCharge', '1.000', { code: 'not_whole' }],
  ['shippingCharge', '1e3', { code: 'invalid' }],
  ['shippingCharge', '-5', { code: 'too_small', limit: 0 }],
  ['pieces', '1000', { code: 'too_large', limit: 999 }],
  ['weightKg', '1,500', { code: 'invalid' }],
  ['weightKg', '0', { code: 'too_small', limit: 0.01 }],
  ['senderPhone', '070123456', { code: 'invalid_phone' }],
  ['senderName', ' \u200C ', { code: 'required' }],
  ['senderName', 'a'.repeat(121), { code: 'too_long', limit: 120 }],
])('%s refuses "%s"', (field, text, error) => {
  expect(SHIPMENT_FIELDS[field](text)).toEqual({ error });
});

test('parseForm separates values from errors', () => {
  expect(parseForm(PAYOUT_FIELDS, { note: 'Rent' })).toEqual({
    values: { note: 'Rent' },
    errors: { amount: { code: 'required' } },
    isValid: false,
  });
});
