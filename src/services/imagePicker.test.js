import { copyFile, exists, unlink } from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { imagePicker } from './imagePicker';
import { permissions } from './permissions';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('./permissions', () => ({ permissions: { request: jest.fn() } }));

const STORED_IMAGE = {
  uri: 'file:///previous-container/receipts/a.jpeg',
  type: 'image/jpeg',
  fileName: 'a.jpeg',
};

beforeEach(() => {
  jest.resetAllMocks();
  permissions.request.mockResolvedValue('granted');
});

describe.each([
  ['android', 'file:///data/cache/rn_image_picker_lib_temp.jpg', 'image/jpeg'],
  ['ios', 'file:///var/mobile/tmp/1F2E.jpg', 'image/jpg'],
])('a photo from %s', (_, uri, type) => {
  beforeEach(() => {
    launchCamera.mockResolvedValue({
      assets: [{ uri, type, fileName: 'photo.jpg', fileSize: 2048 }],
    });
  });

  test('is copied out of the cache', async () => {
    const { fileName } = await imagePicker.pickImage('camera');
    expect(copyFile).toHaveBeenCalledWith(
      uri,
      `/documents/receipts/${fileName}`,
    );
  });

  test('is described as a stored image/jpeg', async () => {
    const image = await imagePicker.pickImage('camera');
    expect(image).toEqual({
      uri: `file:///documents/receipts/${image.fileName}`,
      type: 'image/jpeg',
      fileName: expect.stringMatching(/\.jpeg$/),
      fileSize: 2048,
    });
  });
});

test('returns null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await imagePicker.pickImage('library')).toBeNull();
});

test("rejects with the picker's error code", async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
  await expect(imagePicker.pickImage('camera')).rejects.toMatchObject({
    code: 'camera_unavailable',
  });
});

test('rejects when the camera permission is refused', async () => {
  permissions.request.mockResolvedValue('blocked');
  await expect(imagePicker.pickImage('camera')).rejects.toMatchObject({
    code: 'permission',
  });
});

test('uploads from the current documents directory', async () => {
  expect(await imagePicker.toUploadPart(STORED_IMAGE)).toEqual({
    uri: 'file:///documents/receipts/a.jpeg',
    type: 'image/jpeg',
    name: 'a.jpeg',
  });
});

test.each([
  ['deletes a stored image', true, [['/documents/receipts/a.jpeg']]],
  ['ignores an image that is already deleted', false, []],
])('%s', async (_, isStored, expectedCalls) => {
  exists.mockResolvedValue(isStored);
  await imagePicker.deleteImage(STORED_IMAGE);
  expect(unlink.mock.calls).toEqual(expectedCalls);
});
