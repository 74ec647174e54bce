import { useEffect, useRef, useState } from 'react';
import { getPhotoBlocker } from '../../domain/expenses';
import { useServices } from '../../services/ServicesProvider';
import useAction from '../feedback/useAction';

/**
 * The photo change of an expense form: `image` is undefined (unchanged), null (removed) or a
 * picked image. A picked file is deleted with the draft, unless `markQueued` gave it to the outbox.
 */
export default function useReceiptDraft() {
  const { imagePicker } = useServices();
  const [image, setImage] = useState(undefined);
  const [errorCode, setErrorCode] = useState(null);
  const { run } = useAction(error => setErrorCode(error.code ?? 'others'));
  const queuedImageRef = useRef(null);

  useEffect(
    () => () => {
      if (image && image !== queuedImageRef.current) {
        imagePicker.deleteImage(image);
      }
    },
    [image, imagePicker],
  );

  async function pickImage(source) {
    setErrorCode(null);
    const pickedImage = await imagePicker.pickImage(source);
    if (!pickedImage) {
      return;
    }
    const blocker = getPhotoBlocker(pickedImage);
    if (blocker) {
      setErrorCode(blocker);
      await imagePicker.deleteImage(pickedImage);
    } else {
      setImage(pickedImage);
    }
  }

  return {
    image,
    errorCode,
    pickImage: source => run(() => pickImage(source)),
    removeImage() {
      setErrorCode(null);
      setImage(null);
    },
    markQueued() {
      queuedImageRef.current = image;
    },
  };
}
