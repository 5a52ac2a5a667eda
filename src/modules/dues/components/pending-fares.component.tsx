import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Icon,
  ListGroup,
  ListRow,
  SectionHeader,
  toFils,
  useFormatters,
} from '../../../shared';
import type { Due } from '../dues.interface';
import { RowAmount } from './row-amount.component';

const PAGE_SIZE = 20;

interface PendingFaresProps {
  dues: Due[];
  selectedDues: Due[];
  onSelect(dues: Due[]): void;
}

export function PendingFares({
  dues,
  selectedDues,
  onSelect,
}: PendingFaresProps): ReactElement {
  const { t } = useTranslation(['dues', 'notification', 'common']);
  const format = useFormatters();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const isAllSelected = selectedDues.length === dues.length;

  function renderDue(due: Due): ReactElement {
    const isChecked = selectedDues.includes(due);
    return (
      <ListRow
        key={due.id}
        title={format.formatDayTime(due.createdAt)}
        subtitle={format.joinParts(
          t('account.route', { routeCode: due.routeCode }),
          t('notification:bus', { fleetNo: due.fleetNo }),
        )}
        selection={{ role: 'checkbox', isChecked }}
        leading={
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            color={isChecked ? 'primary' : 'muted'}
            size={26}
          />
        }
        trailing={<RowAmount amountFils={toFils(due.amount)} />}
        onPress={() =>
          onSelect(
            isChecked
              ? selectedDues.filter(item => item !== due)
              : [...selectedDues, due],
          )
        }
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('account.pendingFares')}
        action={{
          label: t(isAllSelected ? 'account.selectNone' : 'account.selectAll'),
          onPress: () => onSelect(isAllSelected ? [] : dues),
        }}
      />
      <ListGroup>{dues.slice(0, visibleCount).map(renderDue)}</ListGroup>
      {dues.length > visibleCount && (
        <Button
          variant="tinted"
          label={t('common:actions.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
