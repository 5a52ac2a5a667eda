import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../core';
import {
  Column,
  FieldError,
  IconButton,
  IconCircle,
  ListGroup,
  ListRow,
  RouteBadge,
  Row,
  useFormatters,
} from '../../../shared';
import { buildRouteQuery } from '../repositories/route.repository';
import { RoutePickerSheet } from './route-picker-sheet.component';

interface ReturnRouteRowProps {
  routeId?: string;
  returnRouteId: string | null;
  errorText?: string;
  onChange(returnRouteId: string | null): void;
}

export function ReturnRouteRow({
  routeId,
  returnRouteId,
  errorText,
  onChange,
}: ReturnRouteRowProps): ReactElement {
  const { t } = useTranslation('route');
  const services = useServices();
  const format = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: returnRoute } = useQuery({
    ...buildRouteQuery(services, returnRouteId ?? ''),
    enabled: returnRouteId !== null,
  });
  return (
    <>
      <ListGroup>
        <Row gap={0}>
          <Column flex={1}>
            <ListRow
              title={t('editor.returnRoute')}
              subtitle={
                returnRouteId === null
                  ? t('editor.noReturnRoute')
                  : returnRoute && format.formatName(returnRoute)
              }
              leading={
                returnRoute ? (
                  <RouteBadge route={returnRoute} />
                ) : (
                  <IconCircle icon="swap-horizontal" />
                )
              }
              hasChevron={returnRouteId === null}
              onPress={() => setIsPickerOpen(true)}
            />
          </Column>
          {returnRouteId !== null && (
            <IconButton
              icon="close-circle"
              color="muted"
              label={t('editor.clearReturnRoute')}
              onPress={() => onChange(null)}
            />
          )}
        </Row>
      </ListGroup>
      {errorText ? <FieldError text={errorText} /> : null}
      <RoutePickerSheet
        title={t('editor.returnRoute')}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedRouteId={returnRouteId}
        excludedRouteId={routeId}
        onSelect={route => onChange(route.id)}
      />
    </>
  );
}
