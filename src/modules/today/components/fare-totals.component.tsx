import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Banner,
  Column,
  createStyles,
  Icon,
  IconCircle,
  ListGroup,
  ListRow,
  RADIUS,
  Row,
  SectionHeader,
  Skeleton,
  SPACING,
  useErrorText,
  useFormatters,
  type QueryState,
} from '../../../shared';
import {
  FARE_METHODS,
  METHOD_APPEARANCES,
  summarizeFares,
  type FareView,
} from '../../fare';

/** The cash to hand in, and the shift's fares by method. */
export function FareTotals({
  query: { data: fares, error, refetch },
}: {
  query: QueryState<FareView[]>;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['today', 'fare', 'common']);
  const format = useFormatters();
  const getErrorText = useErrorText();
  if (!fares) {
    return error ? (
      <Banner
        icon="alert-circle-outline"
        text={getErrorText(error)}
        actionLabel={t('common:actions.retry')}
        onPress={refetch}
      />
    ) : (
      <Skeleton cardHeight={88} rowCount={FARE_METHODS.length} />
    );
  }
  const cash = format.formatMoney(summarizeFares(fares).filsByMethod.cash);
  return (
    <>
      <Row
        accessible
        aria-label={`${t('summary.cashToHandIn')}: ${cash}`}
        style={styles.cashCard}
      >
        <Column flex={1} gap={0}>
          <AppText variant="label" color="onNavySecondary">
            {t('summary.cashToHandIn')}
          </AppText>
          <AppText variant="display" color="onNavy">
            {cash}
          </AppText>
        </Column>
        <Icon name="cash-outline" color="accent" size={36} />
      </Row>
      <SectionHeader title={t('summary.fares')} />
      <ListGroup>
        {FARE_METHODS.map(method => {
          const { count, totalFils } = summarizeFares(
            fares.filter(fare => fare.method === method),
          );
          return (
            <ListRow
              key={method}
              leading={
                <IconCircle
                  icon={METHOD_APPEARANCES[method].icon}
                  tone="neutral"
                />
              }
              title={t(`fare:methods.${method}`)}
              subtitle={t('summary.fareCount', { count })}
              trailing={
                <AppText variant="title">
                  {format.formatMoney(totalFils)}
                </AppText>
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cashCard: {
    padding: SPACING.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: colors.navy,
  },
}));
