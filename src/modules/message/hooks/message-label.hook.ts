import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared';
import type { ThreadMessage } from '../message.interface';

type LabelledMessage = Pick<ThreadMessage, 'audience' | 'kind' | 'toRoute'>;

/** "Instruction · Route C09". `driverName` stands in for the audience of a direct message. */
export function useMessageLabel(
  { audience, kind, toRoute }: LabelledMessage,
  driverName?: string,
): string {
  const { t } = useTranslation('message');
  return useFormatters().joinParts(
    t(`kind.${kind}`),
    audience === 'all' && t('audience.all'),
    toRoute && t('audience.route', { code: toRoute.code }),
    driverName,
  );
}
