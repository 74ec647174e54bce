import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

async function shareCsv({ fileName, text }) {
  // Share's Android file provider exposes the cache directory, not documents.
  const path = `${CachesDirectoryPath}/${fileName}`;

  await writeFile(path, text, 'utf8');
  await Share.open({
    url: `file://${path}`,
    type: 'text/csv',
    failOnCancel: false,
  });
}

export const fileSharing = { shareCsv };
