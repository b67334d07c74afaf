import { ApiError } from '@wortfarbe/api-client';
import type { IdentityProvider } from '../../../src/services/types';

const CHOOSER_HTML = `
  <form method="dialog" style="display: grid; gap: 12px; font: 15px system-ui" dir="ltr">
    <strong>Test sign-in</strong>
    <label>Account name <input name="subject" value="anna" required style="font: inherit" /></label>
    <button value="continue" style="min-height: 44px">Use this account</button>
    <button value="" formnovalidate style="min-height: 44px">Cancel test sign-in</button>
  </form>`;

/** Stands in for the provider's account chooser. Resolves to null if it is dismissed. */
function chooseSubject(): Promise<string | null> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.innerHTML = CHOOSER_HTML;
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      resolve(dialog.returnValue ? (dialog.querySelector('input')?.value ?? null) : null);
      dialog.remove();
    };
  });
}

/** Gets its tokens from the local identity provider of the development server. */
export function createIdentityProvider(apiBaseUrl: string): IdentityProvider {
  async function requestCredential<Credential>(provider: string): Promise<Credential | null> {
    const subject = await chooseSubject();
    if (subject === null) {
      return null;
    }
    const url = `${apiBaseUrl}/dev/${provider}/credential?${new URLSearchParams({ subject })}`;
    const response = await fetch(url).catch(() => null);
    if (!response?.ok) {
      throw new ApiError({ kind: 'unreachable', isRetryable: true });
    }
    return (await response.json()) as Credential;
  }

  return {
    requestGoogleCredential: () => requestCredential('google'),
    requestAppleCredential: () => requestCredential('apple'),
  };
}
