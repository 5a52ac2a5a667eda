import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../core';
import { createFormatters, type Formatters } from './formatters';

export function useFormatters(): Formatters {
  const services = useServices();
  const { language } = useTranslation().i18n;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- createFormatters reads the language.
  return useMemo(() => createFormatters(services), [services, language]);
}
