import { useMemo } from 'react';
import { useServices } from '../services/ServicesContext';
import { findLocale } from './languages';
import { useInterfaceLanguage } from './useInterfaceLanguage';

interface Formatters {
  formatNumber(value: number): string;
  /** `percentage` is from 0 to 100. */
  formatPercentage(percentage: number): string;
  formatDate(timestampMs: number): string;
  formatDateTime(timestampMs: number): string;
}

export function useFormatters(): Formatters {
  const language = useInterfaceLanguage();
  const services = useServices();
  return useMemo(() => {
    const locale = findLocale(language, services.getDeviceLanguageTags());
    return {
      formatNumber: (value) => value.toLocaleString(language),
      formatPercentage: (percentage) =>
        (percentage / 100).toLocaleString(language, { style: 'percent' }),
      formatDate: (timestampMs) =>
        new Date(timestampMs).toLocaleDateString(locale, { day: 'numeric', month: 'short' }),
      formatDateTime: (timestampMs) =>
        new Date(timestampMs).toLocaleString(locale, {
          day: 'numeric',
          month: 'short',
          hour: 'numeric',
          minute: '2-digit',
        }),
    };
  }, [language, services]);
}
