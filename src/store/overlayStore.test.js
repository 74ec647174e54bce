import { discardAllSheets, listOpenSheets, showSheet } from './overlayStore';

const EmptySheet = () => null;

afterEach(discardAllSheets);

test('a double tap opens one sheet', () => {
  showSheet(EmptySheet);

  showSheet(EmptySheet);

  expect(listOpenSheets()).toHaveLength(1);
});

test('a sheet opens again while its previous instance is closing', () => {
  showSheet(EmptySheet);
  listOpenSheets()[0].close();

  showSheet(EmptySheet);

  expect(listOpenSheets()).toHaveLength(1);
});
