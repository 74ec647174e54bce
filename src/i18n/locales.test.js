import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import openApi from '../../server/openapi.json';
import en from './locales/en';
import dari from './locales/fa-AF';
import pashto from './locales/ps';

const SOURCE_DIRECTORY = path.resolve('src');

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

const listPlaceholders = text => (text.match(/{{\w+}}/g) ?? []).sort();
const removePluralSuffix = key => key.replace(/_(one|other)$/, '');

const englishMessages = flattenMessages(en);
const englishKeys = new Set(
  englishMessages.map(([key]) => removePluralSuffix(key)),
);

const sourceText = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter(file => file.endsWith('.js') && !file.endsWith('.test.js'))
  .map(file => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
  .join('\n');

describe.each([
  ['Dari', dari],
  ['Pashto', pashto],
])('%s', (_language, translation) => {
  const messages = flattenMessages(translation);

  test('has the same keys as English', () => {
    const getKeys = entries => entries.map(([key]) => key).sort();
    expect(getKeys(messages)).toEqual(getKeys(englishMessages));
  });

  test('has the same placeholders as English', () => {
    const mapPlaceholders = entries =>
      Object.fromEntries(
        entries.map(([key, text]) => [key, listPlaceholders(text)]),
      );
    expect(mapPlaceholders(messages)).toEqual(mapPlaceholders(englishMessages));
  });

  test('has no middle dot, which reads as the digit zero', () => {
    expect(messages.filter(([, text]) => text.includes('·'))).toEqual([]);
  });
});

test('every key literal in the source has a message', () => {
  const namespaces = Object.keys(en).join('|');
  const keyLiteral = new RegExp(`'((?:${namespaces})\\.[\\w.]+)'`, 'g');
  const usedKeys = [...sourceText.matchAll(keyLiteral)].map(([, key]) => key);

  expect(usedKeys.filter(key => !englishKeys.has(key))).toEqual([]);
});

test('every error code of the API has a message', () => {
  const errorCodes = openApi.components.schemas.ErrorCode.enum;

  expect(errorCodes.filter(code => !en.errors[code])).toEqual([]);
});
