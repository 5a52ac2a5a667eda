import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  Column,
  createStyles,
  IconCircle,
  Row,
  SPACING,
  useFormatters,
} from '../../../shared';
import type { DriverDue } from '../dues.interface';
import { sumDriverDues } from '../utils/driver-dues.util';

/** The total of the overdue dues among `dues`, or of all of them when none is overdue. */
export function OverdueCard({ dues }: { dues: DriverDue[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['dues', 'notification']);
  const format = useFormatters();
  const overdueDues = dues.filter(due => due.isOverdue);
  const isOverdue = overdueDues.length > 0;
  const countedDues = isOverdue ? overdueDues : dues;
  return (
    <Card accessible style={[styles.card, isOverdue && styles.overdue]}>
      <Row>
        <Column flex={1} gap={0}>
          <AppText variant="label" color={isOverdue ? 'warning' : 'secondary'}>
            {format.joinParts(
              t(isOverdue ? 'overdue' : 'pending'),
              t('notification:fareCount', { count: countedDues.length }),
            )}
          </AppText>
          <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {format.formatMoney(sumDriverDues(countedDues))}
          </AppText>
        </Column>
        <IconCircle
          icon="wallet"
          tone={isOverdue ? 'warning' : 'primary'}
          size={52}
        />
      </Row>
      <AppText variant="metadata" color="secondary">
        {t(isOverdue ? 'driver.overdueHint' : 'driver.pendingHint')}
      </AppText>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: SPACING.xs },
  overdue: {
    borderColor: colors.bannerBorder,
    backgroundColor: colors.bannerSurface,
  },
}));
