export const en = {
  title: 'Waiting to send',
  subtitle: 'Saved on this phone',
  sendNow: 'Send now',
  retry: 'Retry',
  discard: 'Discard',
  waiting: 'Waiting',
  refused: 'Not accepted',
  counts: '{{boarded}} on, {{alighted}} off',
  emptyTitle: 'Everything is sent',
  emptyMessage:
    'Whatever you record without a signal waits here and is sent by itself.',
  discardTitle: 'Discard this item?',
  discardMessage:
    'Dispatch will never receive it. If you are not sure, keep it and ask dispatch.',
  kinds: {
    shift: { start: 'Shift started', end: 'Shift ended' },
    trip: {
      start: 'Trip started',
      end: 'Trip ended',
      arrival: 'Arrival at a stop',
      count: 'Passenger count',
    },
    fare: { create: 'Fare', void: 'Fare voided' },
    report: { create: 'Report' },
    message: {
      send: 'Message',
      ack: 'Instruction acknowledged',
      read: 'Messages read',
    },
    notification: { read: 'Notification read' },
  },
} as const;
