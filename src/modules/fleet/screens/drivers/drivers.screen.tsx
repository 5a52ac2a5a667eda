import type { ReactElement } from 'react';

import { FleetListScreen } from '../../components/fleet-list-screen.component';
import { DriverRow } from '../../components/driver-row.component';
import { DRIVER_SCOPES, useDriversViewModel } from './drivers.view-model';

export function DriversScreen(): ReactElement {
  const viewModel = useDriversViewModel();
  return (
    <FleetListScreen
      kind="driver"
      scopes={DRIVER_SCOPES}
      viewModel={viewModel}
      renderRow={driver => (
        <DriverRow
          driver={driver}
          onPress={() => viewModel.openEditor(driver.id)}
        />
      )}
    />
  );
}
