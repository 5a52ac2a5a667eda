import type { ArabicTranslations } from '../../../core';
import type { en } from './en';

export const ar: ArabicTranslations<typeof en> = {
  title: 'الإشعارات',
  bellUnread: 'الإشعارات، غير المقروءة: {{unreadCount}}',
  unread: 'غير المقروءة: {{unreadCount}}',
  new: 'جديد',
  markAllRead: 'تعليم الكل كمقروء',
  emptyTitle: 'لا توجد إشعارات',
  emptyMessage: {
    driver: 'سنخبرك هنا عندما تبقى أجرة آجلة دون سداد 24 ساعة.',
    dispatcher:
      'سنخبرك هنا عندما تبقى أجرة آجلة دون سداد 24 ساعة، ثم بعد 3 و7 و30 يومًا.',
  },
  off: {
    driver: 'الإشعارات متوقفة. قد تفوتك توجيهات مركز التحكم.',
    dispatcher: 'الإشعارات متوقفة. قد تفوتك الأجور المتأخرة.',
  },
  turnOn: 'تفعيل',
  channelName: 'مستحقات الأجور الآجلة',
  titles: {
    overdue: 'أجور آجلة تأخر سدادها',
    shift_start: 'أجور متأخرة على حافلتك',
    manual: 'تذكير بالمستحقات من مركز التحكم',
  },
  escalationTitle_zero: 'دون سداد منذ أكثر من {{count}} يوم',
  escalationTitle_one: 'دون سداد منذ أكثر من يوم',
  escalationTitle_two: 'دون سداد منذ أكثر من يومين',
  escalationTitle_few: 'دون سداد منذ أكثر من {{count}} أيام',
  escalationTitle_many: 'دون سداد منذ أكثر من {{count}} يومًا',
  escalationTitle_other: 'دون سداد منذ أكثر من {{count}} يوم',
  fareCount_zero: 'لا أجور',
  fareCount_one: 'أجرة واحدة',
  fareCount_two: 'أجرتان',
  fareCount_few: '{{count}} أجور',
  fareCount_many: '{{count}} أجرة',
  fareCount_other: '{{count}} أجرة',
  bus: 'حافلة {{fleetNo}}',
  busCount_zero: 'لا حافلات',
  busCount_one: 'حافلة واحدة',
  busCount_two: 'حافلتان',
  busCount_few: '{{count}} حافلات',
  busCount_many: '{{count}} حافلة',
  busCount_other: '{{count}} حافلة',
};
