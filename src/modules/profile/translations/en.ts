export const en = {
  title: 'Profile',
  openSettings: 'Settings',
  staffId: 'ID {{staffId}}',
  showCard: 'Show staff card QR',
  percent: '{{value}}%',
  ratingCount_one: '{{count}} rating',
  ratingCount_other: '{{count}} ratings',
  averageRating: 'Average rating',
  metrics: {
    onTime: 'On time, {{days}} d',
    trips: 'Trips',
    hours: 'Shift hours',
    hint: 'Shows how this figure is worked out',
  },
  explanation: {
    link: 'How your figures are worked out',
    title: 'Your figures',
    onTimeTitle: 'On time',
    onTime:
      'A stop is on time when you reach it no more than {{earlyMinutes}} min early or {{lateMinutes}} min late. Stops you did not reach are left out.',
    onTimeCount:
      'Last {{days}} days: {{onTimeCount}} of {{arrivalCount}} stops on time.',
    trips: 'Every trip you have completed.',
    hours:
      'The time from Start shift to End shift, added up over all your shifts.',
    rating:
      'The average of your ratings in the last {{days}} days, shown once you have {{minCount}}. Passengers can rate a trip, and each trip you complete gets one rating from its share of on-time stops:',
    bandFrom: '{{percent}}%+',
    bandRest: 'Less',
    seeRatings: 'See my ratings',
  },
  chart: {
    title: 'On time this week',
    off: 'Off',
    dayOff: '{{day}}: no stops',
    day: '{{day}}: {{value}}% on time',
  },
  history: {
    title: 'Shift history',
    seeAll: 'See all',
    onTime: '{{value}}% on time',
    emptyTitle: 'No past shifts yet',
    emptyMessage: 'Each shift appears here once it has ended.',
    openToday: 'Go to Today',
  },
  ratings: {
    title: 'My ratings',
    passenger: 'From a passenger',
    system: 'For punctuality',
    trip: 'Trip {{seq}}',
    score: '{{score}} out of 5',
    emptyTitle: 'No ratings yet',
    emptyMessage: 'You get a rating for each trip you complete.',
  },
  card: {
    title: 'Staff card',
    codeLabel: 'Staff card QR code',
    hint: 'Hold the screen up to the reader',
    refreshIn: 'New code in {{seconds}} s',
    offlineTitle: 'No code while offline',
    offlineMessage:
      'Each code lasts two minutes, so your phone needs a connection to get a new one.',
    errorTitle: 'Could not get a code',
  },
} as const;
