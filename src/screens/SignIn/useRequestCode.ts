import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createAuthClient } from '@wortfarbe/api-client';
import { useInterfaceLanguage } from '../../i18n/useInterfaceLanguage';
import { useServices } from '../../services/ServicesContext';

/** Asks the server to mail a code to an address, in the interface language. */
export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { server } = useServices();
  const language = useInterfaceLanguage();
  return useMutation({
    mutationFn: (email) => createAuthClient(server).requestEmailCode(email, language),
  });
}
