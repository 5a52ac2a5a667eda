import type { ArabicTranslations } from '../../../core';
import type { en } from './en';

export const ar: ArabicTranslations<typeof en> = {
  title: 'بانتظار الإرسال',
  subtitle: 'محفوظ على هذا الهاتف',
  sendNow: 'إرسال الآن',
  retry: 'أعد الإرسال',
  discard: 'حذف',
  waiting: 'بالانتظار',
  refused: 'لم يُقبل',
  counts: 'صعود {{boarded}}، نزول {{alighted}}',
  emptyTitle: 'تم إرسال كل شيء',
  emptyMessage: 'كل ما تسجّله دون شبكة ينتظر هنا ويُرسل تلقائيًا.',
  discardTitle: 'حذف هذا العنصر؟',
  discardMessage:
    'لن يصل إلى مركز التحكم أبدًا. إن لم تكن متأكدًا فاحتفظ به واسأل مركز التحكم.',
  kinds: {
    shift: { start: 'بدء الوردية', end: 'إنهاء الوردية' },
    trip: {
      start: 'بدء الرحلة',
      end: 'إنهاء الرحلة',
      arrival: 'وصول إلى محطة',
      count: 'عدد الركاب',
    },
    fare: { create: 'أجرة', void: 'إلغاء أجرة' },
    report: { create: 'بلاغ' },
    message: { send: 'رسالة', ack: 'تأكيد توجيه', read: 'قراءة الرسائل' },
    notification: { read: 'قراءة إشعار' },
  },
};
