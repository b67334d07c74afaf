import { useMemo } from 'react';
import { useInterfaceLanguage } from './useInterfaceLanguage';

export interface Formatters {
  formatNumber(value: number): string;
  /** `percentage` is from 0 to 100. */
  formatPercentage(percentage: number): string;
  formatDate(timestampMs: number): string;
  formatDateTime(timestampMs: number): string;
}

export function useFormatters(): Formatters {
  const language = useInterfaceLanguage();
  return useMemo(
    () => ({
      formatNumber: (value) => value.toLocaleString(language),
      formatPercentage: (percentage) =>
        (percentage / 100).toLocaleString(language, { style: 'percent' }),
      formatDate: (timestampMs) =>
        new Date(timestampMs).toLocaleDateString(language, { day: 'numeric', month: 'short' }),
      formatDateTime: (timestampMs) =>
        new Date(timestampMs).toLocaleString(language, {
          day: 'numeric',
          month: 'short',
          hour: 'numeric',
          minute: '2-digit',
        }),
    }),
    [language],
  );
}
