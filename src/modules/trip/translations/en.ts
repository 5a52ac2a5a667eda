export const en = {
  status: {
    scheduled: 'Scheduled',
    running: 'Running',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
  delay: {
    early: 'Early {{duration}}',
    onTime: 'On time',
    late: 'Late {{duration}}',
  },
  destination: 'To {{name}}',
  detail: {
    title: 'Shift',
    summary: 'Summary',
    estimated: 'Estimated {{range}}',
    ran: 'Ran {{range}}',
    started: 'Started {{time}}',
  },
  errors: {
    trip_not_started: 'This trip has not been started.',
    trip_already_started: 'This trip has already been started.',
    trip_ended: 'This trip has already ended.',
    previous_trip_not_completed: 'End the previous trip first.',
    stop_not_on_route: 'This stop is not on the route.',
  },
} as const;
