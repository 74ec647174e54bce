import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { v4 as createUuid } from 'uuid';

import { permissions } from './permissions';
import { createServiceError } from './serviceError';

const IMAGE_DIRECTORY = `${DocumentDirectoryPath}/receipts`;
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.7,
};

// iOS moves the app's directories on update, so a stored `uri` can be stale.
function getImagePath(fileName) {
  return `${IMAGE_DIRECTORY}/${fileName}`;
}

async function launchPicker(source) {
  if (source === 'library') {
    return launchImageLibrary(PICKER_OPTIONS);
  }
  // On Android, launchCamera fails instead of asking for the permission.
  const status = await permissions.request('camera');
  if (status !== 'granted') {
    throw createServiceError('permission', `Camera permission is ${status}`);
  }
  return launchCamera(PICKER_OPTIONS);
}

// The picker writes to a cache that the OS can clear before the upload runs.
async function storeImage(asset) {
  // iOS reports JPEG as the nonstandard image/jpg.
  const type = asset.type === 'image/jpg' ? 'image/jpeg' : asset.type;
  const fileName = `${createUuid()}.${type.replace('image/', '')}`;
  const path = getImagePath(fileName);

  await mkdir(IMAGE_DIRECTORY);
  await copyFile(asset.uri, path);
  return { uri: `file://${path}`, type, fileName, fileSize: asset.fileSize };
}

/** Rejects with code 'permission', 'camera_unavailable' or 'others'. */
async function pickImage(source) {
  const { didCancel, errorCode, errorMessage, assets } =
    await launchPicker(source);
  if (errorCode) {
    throw createServiceError(errorCode, errorMessage ?? errorCode);
  }
  return didCancel ? null : storeImage(assets[0]);
}

async function toUploadPart({ fileName, type }) {
  return { uri: `file://${getImagePath(fileName)}`, type, name: fileName };
}

async function deleteImage({ fileName }) {
  const path = getImagePath(fileName);
  if (await exists(path)) {
    await unlink(path);
  }
}

export const imagePicker = { pickImage, toUploadPart, deleteImage };
