import { setTimeout as waitForDelay } from 'node:timers/promises';
import { getDayBounds, getKabulDay } from '../src/domain/calendar';

const MARGIN_MS = 1000;

/**
 * Waits for the next day in Kabul when it begins within `durationMs`, so that
 * the records that a test creates today are still today's when it checks them.
 */
export default async function avoidKabulMidnight(durationMs) {
  const today = getKabulDay(Date.now());
  const { end } = getDayBounds({ from: today, to: today });
  const remainingMs = Date.parse(end) - Date.now();
  if (remainingMs < durationMs) {
    await waitForDelay(remainingMs + MARGIN_MS);
  }
}
