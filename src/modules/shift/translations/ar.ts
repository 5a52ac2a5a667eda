import type { ArabicTranslations } from '../../../core';
import type { en } from './en';

export const ar: ArabicTranslations<typeof en> = {
  status: {
    assigned: 'مُسندة',
    active: 'جارية',
    completed: 'مكتملة',
    cancelled: 'ملغاة',
    missed: 'فائتة',
  },
  tripCount_zero: 'لا رحلات',
  tripCount_one: 'رحلة واحدة',
  tripCount_two: 'رحلتان',
  tripCount_few: '{{count}}\u00A0رحلات',
  tripCount_many: '{{count}}\u00A0رحلة',
  tripCount_other: '{{count}}\u00A0رحلة',
  capacity: 'السعة {{capacity}}',
  flagged: 'وصلت سجلات بعد إغلاق هذه الوردية، وحُفظت ليراجعها مركز التحكم.',
  errors: {
    shift_start_too_early: 'لم يكن وقت بدء هذه الوردية قد حان.',
    shift_already_started: 'بدأت هذه الوردية من قبل.',
    another_shift_active: 'هناك وردية أخرى جارية. أنهِها أولًا.',
    shift_not_started: 'لم تبدأ هذه الوردية بعد.',
    shift_ended: 'انتهت هذه الوردية من قبل.',
    shift_not_assigned: 'بدأت هذه الوردية أو أُغلقت من قبل.',
    shift_not_active: 'هذه الوردية ليست جارية.',
    driver_shift_overlap: 'لدى هذا السائق وردية أخرى في هذا الوقت.',
    vehicle_shift_overlap: 'هذه الحافلة في وردية أخرى في هذا الوقت.',
    driver_unavailable: 'هذا السائق غير مفعّل. اختر سائقًا آخر.',
    vehicle_unavailable: 'هذه الحافلة خارج الخدمة. اختر حافلة أخرى.',
    route_unavailable: 'هذا الخط لم يعد متاحًا.',
    headway_too_short:
      'تستغرق الرحلة على هذا الخط {{minMinutes}} د. اختر فاصلًا أطول.',
    shift_too_short:
      'تستغرق الرحلة على هذا الخط {{minMinutes}} د. اختر وقت انتهاء أبعد.',
    shift_too_long: 'لا تزيد مدة الوردية على {{maxHours}} ساعة.',
    shift_in_past: 'مضى هذا الوقت.',
    end_before_start: 'يجب أن يكون وقت الانتهاء بعد وقت البدء.',
  },
};
