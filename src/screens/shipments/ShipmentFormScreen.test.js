import { act, screen, waitFor } from '@testing-library/react-native';
import { buildPayment, buildShipment } from '../../../test/factories';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';
import renderShipmentDetail from '../../../test/renderShipmentDetail';
import { endTestSession } from '../../../test/session';
import { i18n } from '../../i18n';
import { syncNow } from '../../store/syncStore';

afterEach(endTestSession);

const getField = label => screen.getByLabelText(label);

async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(label, text);
  }
}

async function pickDestination(name) {
  await pressControl(/Destination branch/);
  await pressControl(name, 'radio');
}

async function renderNewForm(options) {
  const session = await renderApp(options);
  await pressControl('New shipment');
  return session;
}

async function renderCompletedForm(textsByLabel) {
  const session = await renderNewForm();
  await fillFields({
    "Sender's phone": '0798765432',
    "Sender's name": 'Karim Noori',
    "Receiver's phone": '0701234567',
    "Receiver's name": 'Zahra Ahmadi',
    Weight: '4.5',
    Description: 'Phone parts',
    'Shipping charge': '200',
    ...textsByLabel,
  });
  await pickDestination(/Herat/);
  return session;
}

async function saveRefusedBooking() {
  const session = await renderCompletedForm();
  session.api.failNext('POST /shipments', 422, 'validation_failed', {
    fields: { weightKg: { code: 'too_large', limit: 4 } },
  });
  await pressControl('Save');
  return session;
}

async function renderEditForm(shipment) {
  const session = await renderShipmentDetail(shipment);
  await pressControl('More actions');
  await pressControl('Edit shipment');
  return session;
}

describe('new shipment', () => {
  test('Dari counts pieces in its own digits', async () => {
    await renderApp({ preferences: { language: 'fa-AF' } });
    await pressControl(i18n.t('shipments.newShipment'));

    await pressControl(i18n.t('shipmentForm.addPiece'));

    expect(getField(i18n.t('shipmentForm.fields.pieces'))).toHaveDisplayValue(
      '۲',
    );
  });

  test('Persian digits are saved as numbers and an E.164 phone', async () => {
    const { api } = await renderCompletedForm({
      "Receiver's phone": '۰۷۰۱۲۳۴۵۶۷',
      Weight: '۲٫۵',
      'Item value': '۱٬۵۰۰',
    });

    await pressControl('Save');

    await waitFor(() =>
      expect(api.list('shipments')).toMatchObject([
        { receiverPhone: '+93701234567', weightKg: 2.5, itemValue: 1500 },
      ]),
    );
  });

  test("the cities default to the branches' cities", async () => {
    await renderNewForm();

    await pickDestination(/Herat/);

    expect(getField("Sender's city")).toHaveDisplayValue('Kabul');
    expect(getField("Receiver's city")).toHaveDisplayValue('Herat');
  });

  test('choosing a destination keeps a typed city', async () => {
    await renderNewForm();
    await fillFields({ "Receiver's city": 'Injil' });

    await pickDestination(/Herat/);

    expect(getField("Receiver's city")).toHaveDisplayValue('Injil');
  });

  test("the receiver's total includes shipping when the receiver pays it", async () => {
    await renderNewForm();
    await fillFields({ 'Item value': '1000', 'Shipping charge': '200' });

    await pressControl('Receiver', 'radio');

    expect(screen.getByText('1,200 AFN')).toBeOnTheScreen();
  });

  test('the stepper adds a piece', async () => {
    await renderNewForm();

    await pressControl('One more piece');

    expect(getField('Pieces')).toHaveDisplayValue('2');
  });

  test("a known sender's last destination is preselected", async () => {
    await renderNewForm({ shipments: [buildShipment()] });
    await fillFields({ "Sender's phone": '0701' });

    await pressControl('Ahmad Karimi');

    expect(
      screen.getByRole('button', { name: 'Destination branch · Herat' }),
    ).toBeOnTheScreen();
  });

  test('closing with typed input asks first', async () => {
    await renderNewForm();
    await fillFields({ "Sender's name": 'Karim' });

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a booking that the server refused is corrected and sent again', async () => {
    const { api } = await saveRefusedBooking();

    await pressControl('Correct');
    await screen.findByText('Enter at most 4');
    await fillFields({ Weight: '4' });
    await pressControl('Save');

    await waitFor(() =>
      expect(api.list('shipments')).toMatchObject([{ weightKg: 4 }]),
    );
  });

  test("the form's refusal banner replaces the toast", async () => {
    const toastText = /The server refused: New shipment/;
    await saveRefusedBooking();
    expect(await screen.findByText(toastText)).toBeOnTheScreen();

    await pressControl('Correct');

    expect(getField('Weight')).toBeOnTheScreen();
    expect(screen.queryByText(toastText)).toBeNull();
  });
});

describe('editing', () => {
  test('a payment locks the charges only', async () => {
    await renderEditForm(
      buildShipment({
        payments: [buildPayment({ kind: 'shipping', amount: 200 })],
      }),
    );

    expect(getField('Shipping charge')).toHaveProp('readOnly', true);
    expect(getField('Weight')).toHaveProp('readOnly', false);
  });

  test("saving over another user's edit is refused, and their values can be loaded", async () => {
    const shipment = buildShipment();
    const { api } = await renderEditForm(shipment);
    await fillFields({ Weight: '9' });
    api.update('shipments', shipment.id, {
      description: 'Saffron',
      version: 2,
    });
    await act(syncNow);

    await pressControl('Save');
    await pressControl('Load the latest details');

    expect(getField('Description')).toHaveDisplayValue('Saffron');
  });
});
