import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createAuthClient, type AuthClient } from '@wortfarbe/api-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/ToastProvider';
import type { OwnerContents } from '../../database/ownerMerge';
import type { AppNavigation } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { useAccountServices } from '../../sync/AccountContext';
import type { VerifiedSignIn } from '../../sync/AccountManager';
import type { CopyDialogProps } from './CopyDialog';

type SignInOutcome = 'signedIn' | 'cancelled';

interface SignInFlow<Variables> {
  signIn: UseMutationResult<SignInOutcome, Error, Variables>;
  /** Set while the sign-in waits for the answer to CopyDialog. */
  copyDialog: CopyDialogProps | null;
}

/** Runs a sign-in from `verify`, which returns null if the user cancels, back to Settings. */
export function useSignIn<Variables>(
  verify: (authClient: AuthClient, variables: Variables) => Promise<VerifiedSignIn | null>,
): SignInFlow<Variables> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const navigation = useNavigation<AppNavigation>();
  const authClient = createAuthClient(useServices().server);
  const { accountManager } = useAccountServices();
  const [copyDialog, setCopyDialog] = useState<CopyDialogProps | null>(null);

  function askToCopy(contents: OwnerContents): Promise<boolean | null> {
    return new Promise((resolve) => {
      function closeDialog(answer: boolean | null): void {
        setCopyDialog(null);
        resolve(answer);
      }
      setCopyDialog({ contents, onAnswer: closeDialog, onCancel: () => closeDialog(null) });
    });
  }

  async function runSignIn(variables: Variables): Promise<SignInOutcome> {
    const verified = await verify(authClient, variables);
    if (!verified) {
      return 'cancelled';
    }
    const foreignContents = await accountManager.findForeignContents(verified.userId);
    const isCopyConfirmed = foreignContents ? await askToCopy(foreignContents) : false;
    // Leaving the screen while the server answers also cancels.
    if (isCopyConfirmed === null || !navigation.isFocused()) {
      authClient.signOut(verified.refreshToken).catch(() => undefined);
      return 'cancelled';
    }
    await accountManager.signIn(verified, isCopyConfirmed);
    navigation.popToTop();
    showToast({ message: t('account.signIn.success') });
    return 'signedIn';
  }

  return { signIn: useMutation({ mutationFn: runSignIn }), copyDialog };
}
