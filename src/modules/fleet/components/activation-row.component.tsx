import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  IconCircle,
  ListRow,
  showToast,
  useConfirm,
  useShowError,
  useTheme,
} from '../../../shared';

interface ActivationRowProps {
  kind: 'driver' | 'vehicle';
  name: string;
  isActive: boolean;
  /** The consequences that the confirmation of a deactivation names. */
  warning: string;
  sendActive(isActive: boolean): Promise<unknown>;
}

export function ActivationRow({
  kind,
  name,
  isActive,
  warning,
  sendActive,
}: ActivationRowProps): ReactElement {
  const { t } = useTranslation('fleet');
  const { colors } = useTheme();
  const requestConfirmation = useConfirm();
  const { isPending, mutate } = useMutation({
    mutationFn: (active: boolean) => sendActive(active),
    onSuccess: (_, active) =>
      showToast('success', t(active ? 'reactivated' : 'deactivated', { name })),
    onError: useShowError(),
  });

  async function toggleActive(): Promise<void> {
    const isConfirmed =
      !isActive ||
      (await requestConfirmation({
        title: t('deactivateTitle', { name }),
        message: warning,
        confirmLabel: t('deactivate'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      mutate(!isActive);
    }
  }

  const action = isActive ? 'deactivate' : 'reactivate';
  return (
    <ListRow
      leading={
        <IconCircle
          icon={isActive ? 'ban-outline' : 'refresh-outline'}
          tone={isActive ? 'danger' : 'success'}
        />
      }
      title={t(action)}
      titleColor={isActive ? 'danger' : 'text'}
      subtitle={t(`${kind}.${action}Hint`)}
      trailing={isPending && <ActivityIndicator color={colors.primary} />}
      onPress={isPending ? undefined : toggleActive}
    />
  );
}
