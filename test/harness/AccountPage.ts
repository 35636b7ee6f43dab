import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '../../src/i18n';
import { openFromSettings } from './deck';
import type { DevServer } from './DevServer';
import type { LaunchOptions, PreviewApp } from './PreviewApp';

/** The Pro & Account screen of one device. */
export class AccountPage {
  constructor(
    readonly app: PreviewApp,
    private readonly server: DevServer,
    private readonly t: TFunction = i18n.getFixedT('en'),
  ) {}

  get page() {
    return this.app.page;
  }

  get proHeading() {
    const name = this.t('account.plan.pro.title');
    return this.page.getByRole('heading', { name });
  }

  async launch(options: LaunchOptions = {}) {
    await this.app.launchPaired({ apiUrl: this.server.url, ...options });
    await this.openFromDeck();
    return this;
  }

  async openFromDeck() {
    await openFromSettings(this.page, this.t, 'account');
  }

  async pressRow(title: string) {
    await this.page.getByRole('button', { name: title }).click();
  }

  async pressInSheet(label: string) {
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: label, exact: true })
      .click();
  }

  async signIn(email: string) {
    await this.pressRow(this.t('account.signIn.title'));
    await this.completeSignIn(email);
  }

  /** Fills in the sign-in sheet, which must be open. */
  async completeSignIn(email: string) {
    await this.requestCode(email);
    await this.enterCode(await this.readLatestCode(email));
    await expect(this.getCodeField()).toBeHidden();
  }

  async requestCode(email: string) {
    const name = this.t('account.signIn.email');
    await this.page.getByRole('textbox', { name }).fill(email);
    await this.pressInSheet(this.t('account.signIn.sendCode'));
  }

  async readLatestCode(email: string) {
    await this.getCodeField().waitFor();
    return (await this.server.listSignInCodes(email))[0];
  }

  async enterCode(code: string) {
    await this.getCodeField().fill(code);
  }

  async enterWrongCode(email: string) {
    const code = await this.readLatestCode(email);
    await this.enterCode(code === '000000' ? '000001' : '000000');
  }

  async signInAndBuy(email: string) {
    await this.pressBuy();
    await this.completeSignIn(email);
  }

  async pressBuy() {
    await this.app.getButton(this.t('account.actions.buy')).click();
  }

  async setPurchaseOutcome(
    outcome: 'purchased' | 'cancelled' | 'pending' | 'failed',
  ) {
    await this.page.evaluate(value => {
      window.fakeCommerce.billing.outcome = value;
    }, outcome);
  }

  /** Makes this device's HTTP requests to the server fail, or work again. */
  async setIsServerReachable(isReachable: boolean) {
    const pattern = `${this.server.url}/**`;
    if (isReachable) {
      await this.page.unroute(pattern);
    } else {
      await this.page.route(pattern, route => route.abort());
    }
  }

  private getCodeField() {
    const name = this.t('account.code.label');
    return this.page.getByRole('textbox', { name });
  }
}
