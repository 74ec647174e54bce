import { i18n } from '../../i18n';
import { OPERATIONS } from '../../sync/operations';

test('every operation has a title', () => {
  const options = { count: 1, context: 'cash' };
  const untitledOperations = Object.keys(OPERATIONS).filter(
    op => !i18n.exists(`sync.operations.${op}`, options),
  );

  expect(untitledOperations).toEqual([]);
});
