import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useServerConfig } from '../../../core';

export function usePasswordRule(): { schema: z.ZodString; hint: string } {
  const { t } = useTranslation('fleet');
  const minLength = useServerConfig().minPasswordLength;
  return {
    schema: z.string().min(minLength, t('password.tooShort', { minLength })),
    hint: t('password.hint', { minLength }),
  };
}
