import { AccountPage } from '../../e2e/AccountPage';
import type { AppPage } from '../../e2e/AppPage';
import { InMemoryServer, type InMemoryConnection } from '../../server/InMemoryServer';
import { routeToInMemoryServer } from '../routeToInMemoryServer';
import type { Scenes } from '../scene';

async function connectServer(
  app: AppPage,
): Promise<{ server: InMemoryServer; connection: InMemoryConnection; account: AccountPage }> {
  const server = new InMemoryServer();
  const connection = server.connect();
  await routeToInMemoryServer(app.page, connection);
  return { server, connection, account: new AccountPage(app) };
}

export const accountScenes: Scenes = {
  async 'account-sign-in'({ app, capture }) {
    const { server, connection, account } = await connectServer(app);
    await account.openSignIn();
    await capture('sign-in');
    await app.getButton(app.t('account.signIn.google')).click();
    await app.getButton('Cancel test sign-in').click();
    await capture('sign-in-cancelled');
    await app.page.context().setOffline(true);
    await capture('sign-in-offline');
    await app.page.context().setOffline(false);

    await app.getButton(app.t('account.signIn.email')).click();
    await capture('sign-in-email');
    await account.submitAddress('anna@example');
    await capture('sign-in-email-invalid');
    await account.submitAddress('anna.schmidt@example.com');
    await account.enterCode('042');
    await capture('sign-in-code');
    await account.enterCode('042000');
    await capture('sign-in-code-incorrect');
    server.accounts.codesByAddress.clear();
    await account.enterCode('042001');
    await capture('sign-in-code-expired');
    connection.intercept = () => ({ status: 429, code: 'too_many_attempts' });
    await account.enterCode('042002');
    await capture('sign-in-code-too-many-attempts');
  },

  async account({ app, capture }) {
    const { server, connection, account } = await connectServer(app);
    const cancelDialog = () => app.getButton(app.t('common.cancel')).click();
    await account.signIn('google', 'anna.schmidt');
    await capture('settings-signed-in');
    await app.open();
    await account.openAccount();
    await capture('account');
    await app.getRow(app.t('account.export.label')).click();
    await capture('account-export');
    await app.getButton(app.t('common.close')).last().click();

    connection.intercept = () => 'unreachable';
    await app.openTab('search');
    await app.starEntries(['der Hund']);
    await app.openTab('settings');
    await app.page.getByText(app.t('account.sync.failed')).waitFor();
    await capture('account-failed');
    await app.page.context().setOffline(true);
    await capture('account-offline');
    await app.getRow(app.t('account.signOut.label')).click();
    await capture('account-sign-out');
    await cancelDialog();
    await app.getButton(app.t('account.delete.label')).click();
    await app.getButton(app.t('account.delete.label')).last().click();
    await capture('account-delete-offline');
    await cancelDialog();

    connection.intercept = () => undefined;
    server.accounts.expireAllTokens();
    await app.page.context().setOffline(false);
    await app.getRow(app.t('account.row.signIn')).waitFor();
    await capture('settings-session-expired');
    await account.openSignIn();
    await capture('sign-in-session-expired');
    await account.chooseProviderAccount('apple', 'ben');
    await capture('sign-in-copy');
  },
};
