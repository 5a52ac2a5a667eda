export const en = {
  title: 'Notifications',
  bellUnread: 'Notifications, {{unreadCount}} unread',
  unread: '{{unreadCount}} unread',
  new: 'New',
  markAllRead: 'Mark all read',
  emptyTitle: 'No notifications',
  emptyMessage: {
    driver:
      'You will be told here when a post-paid fare stays unpaid for 24 hours.',
    dispatcher:
      'You will be told here when a post-paid fare stays unpaid for 24 hours, and again after 3, 7 and 30 days.',
  },
  off: {
    driver: 'Notifications are off. You may miss instructions from dispatch.',
    dispatcher: 'Notifications are off. You may miss overdue fares.',
  },
  turnOn: 'Turn on',
  channelName: 'Post-paid dues',
  titles: {
    overdue: 'Post-paid fares overdue',
    shift_start: 'Overdue fares on your bus',
    manual: 'Dues reminder from dispatch',
  },
  escalationTitle_one: 'Unpaid for over {{count}} day',
  escalationTitle_other: 'Unpaid for over {{count}} days',
  fareCount_one: '{{count}} fare',
  fareCount_other: '{{count}} fares',
  bus: 'bus {{fleetNo}}',
  busCount_one: '{{count}} bus',
  busCount_other: '{{count}} buses',
} as const;
