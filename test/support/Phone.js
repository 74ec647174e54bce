import { expect } from '@playwright/test';
import i18n from '../../src/i18n/i18n';
import { LANGUAGES } from '../../src/i18n/languages';
import { getPassword } from './Company';

/** One phone that runs the preview: its screen, and the device panel's controls. */
export default class Phone {
  pageErrors = [];
  tapCount = 0;

  constructor(page, language) {
    this.page = page;
    this.screen = page.locator('#phone');
    this.sheet = this.screen.getByRole('dialog');
    this.language = language;
    this.t = i18n.getFixedT(language);
    page.on('pageerror', error => this.pageErrors.push(error.stack));
  }

  async launch(serverUrl) {
    await this.page.goto(`${process.env.PREVIEW_URL}/?server=${serverUrl}`);
    if (this.language !== 'en') {
      await this.tap('Language');
      await this.tap(LANGUAGES[this.language].nativeName, 'radio');
    }
  }

  async submitSignIn(identifier, password) {
    await this.fill(this.t('auth.identifier'), identifier);
    await this.fill(this.t('auth.password'), password);
    await this.tap(this.t('auth.signIn'));
  }

  /** Signs in and waits for the first sync. */
  async signIn(username) {
    await this.submitSignIn(username, getPassword(username));
    await expect(this.getText(new RegExp(this.t('common.live')))).toBeVisible();
  }

  /** Signs in and leaves the first sync pending. Resolves with a function that makes it fail. */
  async signInWithPendingSync(username) {
    const pendingRequest = new Promise(resolve => {
      this.page.route('**/sync*', resolve, { times: 1 });
    });
    await this.submitSignIn(username, getPassword(username));
    const syncRequest = await pendingRequest;
    return async () => {
      await this.page.route('**/sync*', request => request.abort());
      await syncRequest.abort();
      await expect(this.getControl(this.t('common.retry'))).toBeVisible();
    };
  }

  /** Finds visible text that contains `text`, or matches it when it is a RegExp. */
  getText(text, options) {
    return this.screen.getByText(text, options).filter({ visible: true });
  }

  /** Finds a control by its whole accessible name, or by a RegExp. An open sheet hides the screen's. */
  getControl(name, role = 'button') {
    return this.screen.getByRole(role, { name, exact: true });
  }

  getField(label) {
    return this.screen
      .getByLabel(label, { exact: true })
      .filter({ visible: true });
  }

  /** Finds the card or row whose text contains `text`. */
  getRow(text, role = 'button') {
    return this.screen.getByRole(role).filter({ hasText: text });
  }

  /** `target` is a locator or the name for `getControl`. */
  async tap(target, role) {
    this.tapCount += 1;
    await (target.click ? target : this.getControl(target, role)).click();
  }

  /** Taps a button of the open sheet, whose name the control that opened it may share. */
  async tapInSheet(name) {
    await this.tap(this.sheet.getByRole('button', { name }));
  }

  /** Holds a row until the selection starts. */
  async longPress(row) {
    await row.hover();
    await this.page.mouse.down();
    await expect(this.screen.getByRole('checkbox').first()).toBeVisible();
    await this.page.mouse.up();
  }

  async fill(label, text) {
    await this.getField(label).fill(text);
  }

  /** Opens the menu item of a route, such as 'Shipments'. */
  async openRoute(route) {
    await this.tap(this.t('menu.title'));
    await this.tap(this.t(`menu.routes.${route}`));
    await expect(this.sheet).toBeHidden();
  }

  async goBack() {
    await this.tap(this.t('common.back'));
  }

  async restartApp() {
    // A reload aborts pending IndexedDB writes. This empty one completes after them.
    await this.callDevice('writeStorage', {});
    await this.page.reload();
  }

  /** Calls a function of `window.device` (see dev/index.js). */
  callDevice(name, ...parameters) {
    return this.page.evaluate(
      call => window.device[call.name](...call.parameters),
      { name, parameters },
    );
  }

  getDeviceState() {
    return this.callDevice('getState');
  }

  async listOpenedUrls() {
    return (await this.getDeviceState()).openedUrls;
  }

  setAirplaneMode(isAirplaneMode) {
    return this.callDevice('setState', { isAirplaneMode });
  }

  /** Waits for an open scanner and shows it a code. */
  async scan(text) {
    await expect.poll(() => this.callDevice('scanCode', text)).toBe(true);
  }

  /** From the Dashboard, scans `code` and waits for the shipment's detail. */
  async openShipment(code) {
    await this.tap(this.t('common.scan'));
    await this.scan(code);
    await expect(
      this.getControl(this.t('shipmentDetail.qrCode'), 'img'),
    ).toBeVisible();
  }

  /** Opens the detail of the shipment with `code` from the Shipments screen. */
  async openListedShipment(code) {
    await this.openRoute('Shipments');
    await this.tap(this.getRow(code));
  }

  /** Chooses an item of the shipment detail's menu, such as 'printReceipt'. */
  async chooseShipmentAction(name) {
    await this.tap(this.t('common.more'));
    await this.tap(this.t(`shipmentDetail.actions.${name}`));
  }

  /** From the Dashboard, opens the form that edits the shipment with `code`. */
  async openEditForm(code) {
    await this.openShipment(code);
    await this.chooseShipmentAction('edit');
  }
}
