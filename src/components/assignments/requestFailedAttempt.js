import { i18n } from '../../i18n';
import { recordFailedAttempt } from '../../store/shipmentActions';
import { showToast } from '../feedback/Toaster';
import { requestNote } from '../sheets/NoteSheet';

const COMMON_REASONS = [
  'bulk.reasons.unreachable',
  'assignments.reasons.absent',
  'bulk.reasons.wrongAddress',
  'bulk.reasons.unpaid',
  'assignments.reasons.postponed',
];

/** Asks why `shipment` could not be delivered and adds the reason to its timeline. */
export function requestFailedAttempt(shipment) {
  return requestNote({
    title: i18n.t('assignments.failedAttempt'),
    subtitle: i18n.t('assignments.failedAttemptDetail', {
      code: shipment.code,
    }),
    fieldLabel: i18n.t('common.reason'),
    suggestions: COMMON_REASONS.map(key => i18n.t(key)),
    confirmLabel: i18n.t('assignments.recordAttempt'),
    async onSubmit(note) {
      await recordFailedAttempt(shipment.id, note);
      showToast(i18n.t('assignments.attemptRecorded'));
    },
  });
}
