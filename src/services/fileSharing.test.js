import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { fileSharing } from './fileSharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('writes the text with its byte order mark as UTF-8', async () => {
  await fileSharing.shareCsv({
    fileName: 'report.csv',
    text: '\uFEFFdate,net',
  });
  expect(writeFile).toHaveBeenLastCalledWith(
    '/cache/report.csv',
    '\uFEFFdate,net',
    'utf8',
  );
});

test('opens the share sheet for the file with failOnCancel off', async () => {
  await fileSharing.shareCsv({ fileName: 'report.csv', text: 'date,net' });
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/report.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
