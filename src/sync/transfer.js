import { getChanges } from '../api/changes';
import { withIdempotencyKey } from '../api/client';
import { isRefusal } from '../api/errors';
import { AppError } from '../domain/errors';
import { createDependencyTracker } from './dependencies';
import { OPERATIONS } from './operations';

/** @returns {Promise<'sent'|'failed'|'dropped'|'deferred'>} */
async function sendItem({ replica, client, files, listeners }, item) {
  const operation = OPERATIONS[item.op];
  let response;
  try {
    response = await operation.send(
      withIdempotencyKey(client.request, item.id),
      { ...item.payload, at: item.at },
      item,
      files,
    );
  } catch (error) {
    if (!(error instanceof AppError)) {
      listeners.onError(error);
      return replica.recordRefusal(item, new AppError('unknown'));
    }
    if (isRefusal(error)) {
      return replica.recordRefusal(item, error);
    }
    await replica.recordInterruption(item, error);
    if (operation.isDeferrable) {
      return 'deferred';
    }
    throw error;
  }
  await replica.recordResponse(item, response);
  return 'sent';
}

/**
 * Sends the queued items in order, apart from those that wait for a failed one.
 * Rejects at the first item that got no verdict, which stays queued.
 *
 * @returns {Promise<boolean>} Whether a deferred item needs another attempt.
 */
export async function pushItems(context) {
  const { replica } = context;
  const dependencies = createDependencyTracker();
  let hasDeferredItem = false;
  let hasSentItem = false;
  try {
    for (const item of replica.iterateItems()) {
      if (item.state === 'queued' && !dependencies.isBlocked(item)) {
        hasSentItem = true;
        const outcome = await sendItem(context, item);
        hasDeferredItem ||= outcome === 'deferred';
        if (outcome === 'deferred' || outcome === 'failed') {
          dependencies.markUnapplied(item);
        }
      } else if (item.state === 'queued' || item.state === 'failed') {
        dependencies.markUnapplied(item);
      }
    }
  } finally {
    if (hasSentItem) {
      replica.publishItems();
    }
  }
  return hasDeferredItem;
}

export async function pullChanges({ replica, client, listeners }) {
  const initialCursor = replica.getCursor();
  let hasChanges = false;
  let page;
  do {
    page = await getChanges(client.request, replica.getCursor());
    hasChanges = (await replica.applyPage(page, Date.now())) || hasChanges;
  } while (page.hasMore);
  // A payout moves the cursor and changes no cached record.
  if (hasChanges || page.cursor !== initialCursor) {
    listeners.onPulledChanges();
  }
}
