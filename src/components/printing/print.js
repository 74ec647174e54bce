// Each exported function opens its own sheet, handles every prompt and error, and resolves when the sheet closes.
import { i18n } from '../../i18n';
import { showSheet } from '../../store/overlayStore';
import {
  getManifest,
  getRunSheet,
  loadShipmentsToPrint,
} from '../../store/printing';
import PreviewSheet from './PreviewSheet';
import PrintSheet from './PrintSheet';
import DayCloseReport from './documents/DayCloseReport';
import { buildLabelPages } from './documents/Label';
import { buildManifestPages } from './documents/Manifest';
import Receipt from './documents/Receipt';
import { buildRunSheetPages } from './documents/RunSheet';
import TestPage from './documents/TestPage';

function createJob(documentName, loadPages) {
  return { title: i18n.t(`printing.documents.${documentName}`), loadPages };
}

function createLabelJob(shipmentIds) {
  return createJob('labels', async () =>
    (await loadShipmentsToPrint(shipmentIds)).flatMap(buildLabelPages),
  );
}

function createReceiptJob(shipmentId) {
  return createJob('receipt', async () => {
    const [shipment] = await loadShipmentsToPrint([shipmentId]);
    return [<Receipt shipment={shipment} />];
  });
}

function runJob(job) {
  return showSheet(PrintSheet, job);
}

export function printLabels(shipmentIds) {
  return runJob(createLabelJob(shipmentIds));
}

export function printReceipt(shipmentId) {
  return runJob(createReceiptJob(shipmentId));
}

export function printManifest(batchId) {
  return runJob(
    createJob('manifest', () => buildManifestPages(getManifest(batchId))),
  );
}

export function printRunSheet(driverId) {
  return runJob(
    createJob('runSheet', () => buildRunSheetPages(getRunSheet(driverId))),
  );
}

/** Without `counted`, the paper has a line on which to write the count. */
export function printDayClose(day, counted = null) {
  return runJob(
    createJob('dayClose', () => [
      <DayCloseReport day={day} counted={counted} />,
    ]),
  );
}

export function printTestPage() {
  return runJob(createJob('testPage', () => [<TestPage />]));
}

export async function previewShipmentDocuments(shipmentId) {
  const jobs = [createLabelJob([shipmentId]), createReceiptJob(shipmentId)];
  const job = await showSheet(PreviewSheet, { jobs });
  if (job) {
    await runJob(job);
  }
}
