import { Keyboard } from 'react-native';
import { create } from 'zustand';

let nextSheetId = 1;

/** The stack of bottom sheets that `SheetHost` renders above the navigator. */
export const useOverlayStore = create(() => ({ sheets: [] }));

function updateSheets(update) {
  useOverlayStore.setState(({ sheets }) => ({ sheets: update(sheets) }));
}

/**
 * Renders `<Component {...props} onClose />` in a bottom sheet.
 * Resolves with the argument of `onClose`, or with undefined when the user dismisses the sheet.
 * A double tap asks twice: the second call resolves with undefined at once.
 */
export function showSheet(Component, props = {}) {
  if (listOpenSheets().at(-1)?.Component === Component) {
    return Promise.resolve();
  }
  Keyboard.dismiss();
  return new Promise(resolve => {
    const id = nextSheetId++;
    function close(result) {
      Keyboard.dismiss();
      updateSheets(sheets =>
        sheets.map(sheet =>
          sheet.id === id ? { ...sheet, isOpen: false } : sheet,
        ),
      );
      resolve(result);
    }
    updateSheets(sheets => [
      ...sheets,
      {
        id,
        Component,
        props,
        close,
        isOpen: true,
        isDirtyRef: { current: false },
      },
    ]);
  });
}

export function listOpenSheets() {
  return useOverlayStore.getState().sheets.filter(sheet => sheet.isOpen);
}

/** Unmounts a closed sheet after its exit transition. */
export function removeSheet(id) {
  updateSheets(sheets => sheets.filter(sheet => sheet.id !== id));
}

export function discardAllSheets() {
  useOverlayStore.getState().sheets.forEach(sheet => sheet.close());
  updateSheets(() => []);
}
