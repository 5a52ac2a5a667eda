import type { ArabicTranslations } from '../../../core';
import type { en } from './en';

export const ar: ArabicTranslations<typeof en> = {
  status: {
    scheduled: 'مجدولة',
    running: 'جارية',
    completed: 'مكتملة',
    cancelled: 'ملغاة',
  },
  delay: {
    early: 'مبكر {{duration}}',
    onTime: 'في الموعد',
    late: 'متأخر {{duration}}',
  },
  destination: 'إلى {{name}}',
  detail: {
    title: 'الوردية',
    summary: 'الملخص',
    estimated: 'المتوقع {{range}}',
    ran: 'الفعلي {{range}}',
    started: 'بدأت {{time}}',
  },
  errors: {
    trip_not_started: 'لم تبدأ هذه الرحلة بعد.',
    trip_already_started: 'بدأت هذه الرحلة من قبل.',
    trip_ended: 'انتهت هذه الرحلة من قبل.',
    previous_trip_not_completed: 'أنهِ الرحلة السابقة أولًا.',
    stop_not_on_route: 'هذه المحطة ليست على هذا الخط.',
  },
};
