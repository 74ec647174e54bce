import { confirmDiscard } from './ConfirmSheet';

/** Closes `sheets`, asking first when one holds unsaved input. Resolves with whether they closed. */
export default async function dismissSheets(sheets) {
  const isDirty = sheets.some(sheet => sheet.isDirtyRef.current);
  if (isDirty && !(await confirmDiscard())) {
    return false;
  }
  sheets.forEach(sheet => sheet.close());
  return true;
}
