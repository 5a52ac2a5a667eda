import type { ReactElement } from 'react';

import { FleetListScreen } from '../../components/fleet-list-screen.component';
import { VehicleRow } from '../../components/vehicle-row.component';
import { VEHICLE_SCOPES, useVehiclesViewModel } from './vehicles.view-model';

export function VehiclesScreen(): ReactElement {
  const viewModel = useVehiclesViewModel();
  return (
    <FleetListScreen
      kind="vehicle"
      scopes={VEHICLE_SCOPES}
      viewModel={viewModel}
      renderRow={vehicle => (
        <VehicleRow
          vehicle={vehicle}
          onPress={() => viewModel.openEditor(vehicle.id)}
        />
      )}
    />
  );
}
