import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';

/** Drives the sign-in and account screens. */
export class AccountPage {
  constructor(private readonly app: AppPage) {}

  async openSignIn(): Promise<void> {
    await this.app.openTab('settings');
    await this.app.getRow(this.app.t('account.row.signIn')).click();
  }

  async openAccount(): Promise<void> {
    await this.app.openTab('settings');
    await this.app.getRow(this.app.t('account.title')).click();
  }

  /** Goes through the preview's stand-in for the provider's account chooser. */
  async chooseProviderAccount(method: 'google' | 'apple', subject: string): Promise<void> {
    await this.app.getButton(this.app.t(`account.signIn.${method}`)).click();
    await this.app.page.getByLabel('Account name').fill(subject);
    await this.app.getButton('Use this account').click();
  }

  async signIn(method: 'google' | 'apple', subject: string): Promise<void> {
    await this.openSignIn();
    await this.chooseProviderAccount(method, subject);
    await this.expectSynced();
  }

  async submitAddress(address: string): Promise<void> {
    await this.app.page
      .getByRole('textbox', { name: this.app.t('account.email.label') })
      .fill(address);
    await this.app.getButton(this.app.t('account.email.send')).click();
  }

  async enterCode(code: string): Promise<void> {
    await this.app.page.getByRole('textbox', { name: this.app.t('account.code.label') }).fill(code);
  }

  /** On Settings. */
  async expectSynced(): Promise<void> {
    const { t } = this.app;
    await expect(
      this.app.getRow(`${t('account.title')}, ${t('account.sync.synced')}`),
    ).toBeVisible();
  }
}
