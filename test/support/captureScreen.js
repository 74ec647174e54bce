import { expect, test } from '@playwright/test';
import path from 'node:path';
import { TOUCH_TARGET, TRANSITION_DURATION } from '../../src/theme/metrics';
import findScreenDefects from './findScreenDefects';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

export function getScreenshotPath(name) {
  const variant = test.info().project.name.replace('screenshots-', '');
  return path.join(OUTPUT_DIRECTORY, variant, `${name}.png`);
}

/** Saves screenshots/<language>-<width>/<name>.png, and fails on the defects that code can detect. */
export default async function captureScreen({ page, screen }, name) {
  await page.waitForTimeout(TRANSITION_DURATION * 2);
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: getScreenshotPath(name) });
  const defects = await screen.evaluate(findScreenDefects, TOUCH_TARGET);
  expect.soft(defects, `defects on ${name}`).toEqual([]);
}
