import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { fileSharing } from './fileSharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

it.each([
  ['adds a missing byte order mark', 'date,net'],
  ['keeps a single byte order mark', '\uFEFFdate,net'],
])('%s', async (_, text) => {
  await fileSharing.shareCsv({ fileName: 'report.csv', text });
  expect(writeFile).toHaveBeenLastCalledWith(
    '/cache/report.csv',
    '\uFEFFdate,net',
    'utf8',
  );
});

it('shares the file, and does not treat dismissal as a failure', async () => {
  await fileSharing.shareCsv({ fileName: 'report.csv', text: 'date,net' });
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/report.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
