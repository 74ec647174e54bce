import { isValidDay } from './calendar';
import { MANAGED_ROLES } from './employees';
import {
  compactText,
  normalizeCode,
  normalizePhone,
  parseAmount,
  parseNumber,
  parseWeight,
  toAsciiDigits,
} from './input';
import { EXPENSE_CATEGORIES, LIMITS, PAYMENT_METHODS } from './rules';

// A rule maps a field's text to {value} or {error: {code, limit?}}. Its second
// parameter holds the texts of the whole form.

const MIN_WEIGHT_KG = 0.01;

function createError(code, limit) {
  return { error: limit === undefined ? { code } : { code, limit } };
}

function isBlank(text) {
  return compactText(text) === '';
}

function requireField(parse) {
  return text =>
    isBlank(text) ? createError('required') : parse(String(text));
}

function allowBlank(parse, blankValue) {
  return text => (isBlank(text) ? { value: blankValue } : parse(String(text)));
}

function checkLength(value, minLength, maxLength) {
  const { length } = Array.from(value);
  if (length < minLength) {
    return createError('too_short', minLength);
  }
  return length > maxLength ? createError('too_long', maxLength) : { value };
}

function checkBounds(value, min, max) {
  if (value < min) {
    return createError('too_small', min);
  }
  return value > max ? createError('too_large', max) : { value };
}

function createTextRule(maxLength) {
  return text => checkLength(text.trim(), 1, maxLength);
}

function createIntegerRule(min, max) {
  return text => {
    const value = parseAmount(text);
    if (value === null) {
      return createError(parseNumber(text) === null ? 'invalid' : 'not_whole');
    }
    return checkBounds(value, min, max);
  };
}

function createChoiceRule(choices) {
  return value =>
    choices.includes(value) ? { value } : createError('invalid');
}

function acceptText(value) {
  return { value };
}

function validatePhone(text) {
  const value = normalizePhone(text);
  return value ? { value } : createError('invalid_phone');
}

function validateCode(text) {
  const value = normalizeCode(text);
  return value ? { value } : createError('invalid_code');
}

function validateWeight(text) {
  const value = parseWeight(text);
  return value === null
    ? createError('invalid')
    : checkBounds(value, MIN_WEIGHT_KG, LIMITS.weightKg);
}

function validateDay(value) {
  return isValidDay(value) ? { value } : createError('invalid');
}

function validateReference(text) {
  return checkLength(
    toAsciiDigits(text).trim(),
    LIMITS.referenceMinLength,
    LIMITS.referenceMaxLength,
  );
}

function validateUsername(text) {
  const value = toAsciiDigits(text).trim().toLowerCase();
  return /^[a-z][a-z0-9._-]*$/.test(value)
    ? checkLength(value, LIMITS.usernameMinLength, LIMITS.usernameMaxLength)
    : createError('invalid_username');
}

function validateNewPassword(text) {
  return checkLength(text, LIMITS.passwordMinLength, LIMITS.passwordMaxLength);
}

const validateName = createTextRule(LIMITS.nameLength);
const validateNote = createTextRule(LIMITS.noteLength);
const validateCharge = createIntegerRule(0, LIMITS.amount);

const requiredText = requireField(acceptText);
const requiredName = requireField(validateName);
const requiredPhone = requireField(validatePhone);
const requiredAmount = requireField(createIntegerRule(1, LIMITS.amount));
const requiredReference = requireField(validateReference);
const optionalNote = allowBlank(validateNote, '');

export const SHIPMENT_FIELDS = {
  senderName: requiredName,
  senderPhone: requiredPhone,
  senderCity: requiredName,
  receiverName: requiredName,
  receiverPhone: requiredPhone,
  receiverCity: requiredName,
  destBranchId: requiredText,
  description: requireField(createTextRule(LIMITS.descriptionLength)),
  pieces: requireField(createIntegerRule(1, LIMITS.pieces)),
  weightKg: requireField(validateWeight),
  itemValue: allowBlank(validateCharge, 0),
  shippingCharge: requireField(validateCharge),
  payer: requireField(createChoiceRule(['sender', 'receiver'])),
  notes: optionalNote,
};

export const BATCH_FIELDS = {
  destBranchId: requiredText,
  vehiclePlate: allowBlank(validateName, null),
  driverPhone: allowBlank(validatePhone, null),
};

export const EXPENSE_FIELDS = {
  category: requireField(createChoiceRule(EXPENSE_CATEGORIES)),
  amount: requiredAmount,
  date: requireField(validateDay),
  note: optionalNote,
};

export const PAYMENT_METHOD_FIELDS = {
  method: requireField(createChoiceRule(PAYMENT_METHODS)),
  reference: (text, { method }) =>
    method === 'online' ? requiredReference(text) : { value: null },
};

/** Returns the rule of an amount that cannot exceed `maxAmount`. */
export function createAmountRule(maxAmount) {
  return requireField(createIntegerRule(1, Math.min(maxAmount, LIMITS.amount)));
}

export const PAYOUT_FIELDS = { amount: requiredAmount, note: optionalNote };

export const HANDOVER_FIELDS = {
  counted: requireField(validateCharge),
  note: optionalNote,
};

export const EMPLOYEE_FIELDS = {
  name: requiredName,
  username: requireField(validateUsername),
  phone: requiredPhone,
  role: requireField(createChoiceRule(MANAGED_ROLES)),
  password: requireField(validateNewPassword),
};

export const EMPLOYEE_UPDATE_FIELDS = {
  name: requiredName,
  phone: requiredPhone,
};

export const PASSWORD_RESET_FIELDS = { password: EMPLOYEE_FIELDS.password };

export const PASSWORD_FIELDS = {
  currentPassword: requiredText,
  newPassword: requireField(validateNewPassword),
};

export const SIGN_IN_FIELDS = {
  identifier: requiredName,
  password: requiredText,
};

export const CODE_FIELDS = { code: requireField(validateCode) };

export const NOTE_FIELDS = { note: requireField(validateNote) };

export const PICKUP_FIELDS = { recipientName: requiredName };

export function parseForm(ruleSet, texts) {
  const values = {};
  const errors = {};
  Object.entries(ruleSet).forEach(([field, validate]) => {
    const { value, error } = validate(texts[field], texts);
    if (error) {
      errors[field] = error;
    } else {
      values[field] = value;
    }
  });
  return { values, errors, isValid: Object.keys(errors).length === 0 };
}

/** Returns the properties of `record` that `ruleSet` declares. */
export function pickFields(ruleSet, record) {
  return Object.fromEntries(
    Object.keys(ruleSet)
      .filter(field => record[field] !== undefined)
      .map(field => [field, record[field]]),
  );
}
