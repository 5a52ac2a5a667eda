import type { ReactElement } from 'react';

import { Icon, ListRow, RouteBadge, useFormatters } from '../../../shared';
import { useFormatRouteFigures } from '../hooks/route-figures.hook';
import type { RouteSummary } from '../repositories/route.repository';

interface RouteRowProps {
  route: RouteSummary;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress(): void;
}

export function RouteRow({
  route,
  isSelected,
  onPress,
}: RouteRowProps): ReactElement {
  const format = useFormatters();
  const formatFigures = useFormatRouteFigures();
  return (
    <ListRow
      title={format.formatName(route)}
      subtitle={formatFigures(route)}
      leading={<RouteBadge route={route} />}
      trailing={isSelected && <Icon name="checkmark" color="primaryText" />}
      selection={
        isSelected === undefined
          ? undefined
          : { role: 'radio', isChecked: isSelected }
      }
      onPress={onPress}
    />
  );
}
