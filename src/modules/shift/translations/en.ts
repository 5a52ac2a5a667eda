export const en = {
  status: {
    assigned: 'Assigned',
    active: 'Active',
    completed: 'Completed',
    cancelled: 'Cancelled',
    missed: 'Missed',
  },
  tripCount_one: '{{count}} trip',
  tripCount_other: '{{count}} trips',
  capacity: 'capacity {{capacity}}',
  flagged:
    'Records arrived after this shift was closed. They are saved for dispatch to review.',
  errors: {
    shift_start_too_early: 'It was too early to start this shift.',
    shift_already_started: 'This shift has already been started.',
    another_shift_active: 'Another shift is still active. End it first.',
    shift_not_started: 'This shift has not been started.',
    shift_ended: 'This shift has already ended.',
    shift_not_assigned: 'This shift has already started or been closed.',
    shift_not_active: 'This shift is not active.',
    driver_shift_overlap: 'This driver has another shift at that time.',
    vehicle_shift_overlap: 'This bus is on another shift at that time.',
    driver_unavailable: 'This driver is not active. Choose another.',
    vehicle_unavailable: 'This bus is out of service. Choose another.',
    route_unavailable: 'This route is no longer available.',
    headway_too_short:
      'A trip on this route takes {{minMinutes}} min. Choose a longer interval.',
    shift_too_short:
      'A trip on this route takes {{minMinutes}} min. Choose a later end.',
    shift_too_long: 'A shift can last {{maxHours}} hours at most.',
    shift_in_past: 'This time has already passed.',
    end_before_start: 'The end must be after the start.',
  },
} as const;
