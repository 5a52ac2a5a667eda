import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas, User } from '../../../core';
import {
  Avatar,
  IconCircle,
  ListRow,
  RouteBadge,
  StatusChip,
  useFormatters,
  type IconName,
} from '../../../shared';
import {
  DriverPickerSheet,
  VehiclePickerSheet,
  type Period,
  type Vehicle,
} from '../../fleet';
import { RoutePickerSheet } from '../../route';

type RouteLabel = Schemas['RouteLabel'];

interface ChoiceProps<Value> {
  value: Value | undefined;
  /** Follows the kind of record in the subtitle. */
  detail?: string;
  problem?: 'missing' | 'conflict';
  onChange(value: Value): void;
}

interface FleetChoiceProps<Value> extends ChoiceProps<Value> {
  period: Period | undefined;
  isInitiallyFreeOnly?: boolean;
}

interface ChoiceRowProps
  extends Pick<ChoiceProps<never>, 'detail' | 'problem'> {
  kind: 'driver' | 'vehicle' | 'route';
  icon: IconName;
  chosen: { title: string; leading: ReactNode } | undefined;
  renderPicker(sheetProps: { isOpen: boolean; onClose(): void }): ReactNode;
}

function ChoiceRow({
  kind,
  icon,
  chosen,
  detail,
  problem,
  renderPicker,
}: ChoiceRowProps): ReactElement {
  const { t } = useTranslation('planner');
  const format = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        hasChevron
        leading={chosen?.leading ?? <IconCircle icon={icon} tone="neutral" />}
        title={chosen?.title ?? t(`form.choose.${kind}`)}
        titleColor={chosen ? 'text' : 'primaryText'}
        subtitle={chosen && format.joinParts(t(`form.${kind}`), detail)}
        trailing={
          problem && <StatusChip label={t(`form.${problem}`)} tone="danger" />
        }
        onPress={() => setIsOpen(true)}
      />
      {renderPicker({ isOpen, onClose: () => setIsOpen(false) })}
    </>
  );
}

export function DriverChoiceRow({
  value,
  onChange,
  period,
  isInitiallyFreeOnly,
  ...rowProps
}: FleetChoiceProps<User>): ReactElement {
  return (
    <ChoiceRow
      {...rowProps}
      kind="driver"
      icon="person-outline"
      chosen={value && { title: value.name, leading: <Avatar user={value} /> }}
      renderPicker={sheetProps => (
        <DriverPickerSheet
          {...sheetProps}
          period={period}
          isInitiallyFreeOnly={isInitiallyFreeOnly}
          onSelect={onChange}
        />
      )}
    />
  );
}

export function VehicleChoiceRow({
  value,
  onChange,
  period,
  isInitiallyFreeOnly,
  problem,
}: Omit<FleetChoiceProps<Vehicle>, 'detail'>): ReactElement {
  const { t } = useTranslation(['common', 'shift']);
  return (
    <ChoiceRow
      kind="vehicle"
      icon="bus-outline"
      chosen={
        value && {
          title: t('busName', { fleetNo: value.fleetNo }),
          leading: <IconCircle icon="bus-outline" />,
        }
      }
      detail={value && t('shift:capacity', { capacity: value.capacity })}
      problem={problem}
      renderPicker={sheetProps => (
        <VehiclePickerSheet
          {...sheetProps}
          period={period}
          isInitiallyFreeOnly={isInitiallyFreeOnly}
          onSelect={onChange}
        />
      )}
    />
  );
}

export function RouteChoiceRow({
  value,
  onChange,
  ...rowProps
}: ChoiceProps<RouteLabel>): ReactElement {
  const format = useFormatters();
  return (
    <ChoiceRow
      {...rowProps}
      kind="route"
      icon="git-branch-outline"
      chosen={
        value && {
          title: format.formatName(value),
          leading: <RouteBadge route={value} />,
        }
      }
      renderPicker={sheetProps => (
        <RoutePickerSheet
          {...sheetProps}
          selectedRouteId={value?.id}
          onSelect={onChange}
        />
      )}
    />
  );
}
