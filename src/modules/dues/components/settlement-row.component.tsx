import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow, toFils, useFormatters } from '../../../shared';
import type { Settlement } from '../dues.interface';
import { RowAmount } from './row-amount.component';

interface SettlementRowProps {
  settlement: Settlement;
  onPress(): void;
}

export function SettlementRow({
  settlement,
  onPress,
}: SettlementRowProps): ReactElement {
  const { t } = useTranslation('dues');
  const format = useFormatters();
  const { accounts, receiptNumber } = settlement;
  return (
    <ListRow
      hasChevron
      title={format.joinParts(...accounts.map(account => account.accountRef))}
      subtitle={format.joinParts(
        format.formatDay(settlement.settledAt),
        receiptNumber
          ? t('history.receipt', { receiptNumber })
          : settlement.dispatcherName,
      )}
      subtitleLineCount={0}
      leading={<IconCircle icon="checkmark" tone="success" />}
      trailing={
        <RowAmount
          amountFils={toFils(settlement.amount)}
          caption={t('dispatcher.settled')}
          tone="success"
        />
      }
      onPress={onPress}
    />
  );
}
