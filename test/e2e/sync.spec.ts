import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { RealServer } from '../server/RealServer';
import { AccountPage } from './AccountPage';
import { AppPage } from './AppPage';
import { expect, test as baseTest } from './fixtures';

interface Device {
  app: AppPage;
  account: AccountPage;
}

async function openDevice(app: AppPage): Promise<Device> {
  await app.open();
  return { app, account: new AccountPage(app) };
}

const test = baseTest.extend<{ deviceA: Device; deviceB: Device }>({
  deviceA: async ({ page }, use) => use(await openDevice(new AppPage(page))),
  deviceB: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await openDevice(new AppPage(await context.newPage())));
    await context.close();
  },
});

let server: RealServer;
let subject: string;

test.beforeAll(async () => {
  server = await RealServer.start({ port: Number(process.env.SERVER_PORT) });
});
test.afterAll(() => server?.stop());
test.beforeEach(() => {
  subject = randomUUID();
});

test('acceptance 9: a star on device A appears on device B', async ({ deviceA, deviceB }) => {
  await deviceA.account.signIn('google', subject);
  await deviceB.account.signIn('google', subject);
  await deviceB.app.openTab('favourites');

  await deviceA.app.openTab('search');
  await deviceA.app.starEntries(['der Hund']);

  await expect(deviceB.app.getRow('der Hund')).toBeVisible();
});

test('acceptance 10: an offline removal reaches the other device after reconnecting', async ({
  deviceA,
  deviceB,
}) => {
  await deviceA.app.starEntries(['der Hund']);
  await deviceA.account.signIn('apple', subject);
  await deviceB.account.signIn('apple', subject);
  await deviceB.app.openTab('favourites');
  await expect(deviceB.app.getRow('der Hund')).toBeVisible();

  await deviceA.app.page.context().setOffline(true);
  await deviceA.app.openTab('search');
  await deviceA.app.openEntry('der Hund');
  await deviceA.app.getButton('Remove Hund from favourites').click();
  await deviceA.account.openAccount();
  await expect(deviceA.app.page.getByText('1 change is waiting')).toBeVisible();
  await expect(deviceB.app.getRow('der Hund')).toBeVisible();
  await deviceA.app.page.context().setOffline(false);

  await expect(deviceB.app.page.getByText('Star words to collect them here')).toBeVisible();
});

test('signs in with the printed code and exports the merged favourites', async ({
  deviceA: { app, account },
}) => {
  const address = `${subject}@example.com`;
  await app.starEntries(['der Hund']);
  await account.openSignIn();
  await app.getButton('Continue with email').click();
  await account.submitAddress(address);
  await account.enterCode(await server.readCode(address));
  await account.expectSynced();

  await account.openAccount();
  await app.getRow('Export my data').click();
  const pendingDownload = app.page.context().waitForEvent('download');
  await app.getButton('Download').click();

  const content = JSON.parse(await readFile(await (await pendingDownload).path(), 'utf8'));
  expect(content).toMatchObject({
    account: { subject: address },
    favourites: [{ deleted: false }],
  });
});

test('deleting the account signs the other device out and keeps its favourites', async ({
  deviceA,
  deviceB,
}) => {
  await deviceB.app.starEntries(['der Hund']);
  await deviceA.account.signIn('apple', subject);
  await deviceB.account.signIn('apple', subject);

  await deviceA.account.openAccount();
  await deviceA.app.getButton('Delete account').click();
  await deviceA.app.page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Delete account' })
    .click();

  await expect(deviceB.app.page.getByText(/^Your account was deleted/)).toBeVisible();
  await deviceB.app.openTab('favourites');
  await expect(deviceB.app.getRow('der Hund')).toBeVisible();
});
