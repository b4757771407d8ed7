import {
  formatCt,
  formatDate,
  formatEur,
  formatKwh,
  formatNumber,
  formatWholeEur,
  parseDecimalInput,
} from '@arnika/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Shown in place of a figure that is null. */
export const UNKNOWN_VALUE = '–';

/** The domain's formatters and number parser, without their language parameter. */
export function useFormat() {
  const { language } = useTranslation().i18n;

  return useMemo(() => {
    const bindLanguage =
      convertValue =>
      (value, ...options) =>
        convertValue(value, language, ...options);
    return {
      language,
      formatCt: bindLanguage(formatCt),
      formatDate: bindLanguage(formatDate),
      formatEur: bindLanguage(formatEur),
      formatKwh: bindLanguage(formatKwh),
      formatNumber: bindLanguage(formatNumber),
      formatWholeEur: bindLanguage(formatWholeEur),
      parseDecimalInput: bindLanguage(parseDecimalInput),
    };
  }, [language]);
}
