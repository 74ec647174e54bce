import { summarizeShipments } from '../../domain/batches';
import { i18n } from '../../i18n';
import { pickDriver } from '../assignments/pickDriver';
import { requestConfirmation } from '../sheets/ConfirmSheet';
import { requestNote } from '../sheets/NoteSheet';
import UnpaidShippingBanner from './UnpaidShippingBanner';

const COMMON_REASONS = {
  cancelled: ['senderRequest', 'mistake', 'prohibited'],
  returned: ['refused', 'unreachable', 'unpaid', 'wrongAddress', 'damaged'],
};

async function promptForDriver({ subject, submit }) {
  const assigneeId = await pickDriver({ subtitle: subject });
  if (assigneeId) {
    await submit({ assigneeId });
  }
}

/** The note's sheet is also the confirmation of these final statuses. */
function promptForNote({ to, shipments, subject, submit }) {
  return requestNote({
    title: i18n.t(`bulk.${to}.title`, { subject }),
    subtitle: i18n.t(`bulk.${to}.message`),
    fieldLabel: i18n.t(to === 'cancelled' ? 'common.note' : 'common.reason'),
    suggestions: COMMON_REASONS[to].map(name => i18n.t(`bulk.reasons.${name}`)),
    confirmLabel: i18n.t(`bulk.${to}.confirm`, { count: shipments.length }),
    isDestructive: true,
    onSubmit: note => submit({ note }),
  });
}

/** These statuses cannot be undone. */
async function promptForConfirmation({ to, shipments, subject, submit }) {
  const isConfirmed = await requestConfirmation({
    title: i18n.t(`bulk.${to}.title`, { subject }),
    message: i18n.t(`bulk.${to}.message`),
    confirmLabel: i18n.t(`bulk.${to}.confirm`),
    content: to === 'in_transit' && (
      <UnpaidShippingBanner totals={summarizeShipments(shipments)} />
    ),
  });
  if (isConfirmed) {
    await submit();
  }
}

const PROMPTS = {
  in_transit: promptForConfirmation,
  assigned: promptForDriver,
  delivered: promptForConfirmation,
  cancelled: promptForNote,
  returned: promptForNote,
};

/**
 * Asks for what status `to` needs and passes it to `submit`, unless the user backs out.
 * `subject` names `shipments` in the question.
 */
export function promptForStatus({ to, shipments, subject, submit }) {
  return PROMPTS[to]
    ? PROMPTS[to]({ to, shipments, subject, submit })
    : submit();
}
