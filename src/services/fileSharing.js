import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';

async function shareCsv({ fileName, text }) {
  // Share's Android file provider exposes the cache directory, not documents.
  const path = `${CachesDirectoryPath}/${fileName}`;
  const content = text.startsWith(BYTE_ORDER_MARK)
    ? text
    : BYTE_ORDER_MARK + text;

  await writeFile(path, content, 'utf8');
  await Share.open({
    url: `file://${path}`,
    type: 'text/csv',
    failOnCancel: false,
  });
}

export const fileSharing = { shareCsv };
