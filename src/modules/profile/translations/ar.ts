import type { ArabicTranslations } from '../../../core';
import type { en } from './en';

export const ar: ArabicTranslations<typeof en> = {
  title: 'ملفي',
  openSettings: 'الإعدادات',
  staffId: 'الرقم {{staffId}}',
  showCard: 'عرض رمز بطاقة الموظف',
  percent: '{{value}}%',
  ratingCount_zero: 'لا تقييمات',
  ratingCount_one: 'تقييم واحد',
  ratingCount_two: 'تقييمان',
  ratingCount_few: '{{count}} تقييمات',
  ratingCount_many: '{{count}} تقييمًا',
  ratingCount_other: '{{count}} تقييم',
  averageRating: 'متوسط التقييم',
  metrics: {
    onTime: 'الالتزام، {{days}} يومًا',
    trips: 'الرحلات',
    hours: 'ساعات العمل',
    hint: 'يعرض طريقة حساب هذا الرقم',
  },
  explanation: {
    link: 'كيف تُحسب أرقامك',
    title: 'أرقامك',
    onTimeTitle: 'الالتزام بالموعد',
    onTime:
      'تُعدّ المحطة في الموعد إذا لم يتجاوز وصولك المبكر {{earlyMinutes}} د ولا تأخرك {{lateMinutes}} د. لا تُحتسب المحطات التي لم تصل إليها.',
    onTimeCount:
      'آخر {{days}} يومًا: {{onTimeCount}} من {{arrivalCount}} في الموعد.',
    trips: 'كل الرحلات التي أكملتها.',
    hours: 'الوقت من بدء الوردية إلى إنهائها، مجموعًا لكل وردياتك.',
    rating:
      'متوسط تقييماتك في آخر {{days}} يومًا، ويظهر عندما يبلغ عددها {{minCount}}. يمكن للركاب تقييم الرحلة، وتحصل كل رحلة تكملها على تقييم واحد حسب نسبة المحطات التي وصلتها في الموعد:',
    bandFrom: 'من {{percent}}%',
    bandRest: 'أقل',
    seeRatings: 'عرض تقييماتي',
  },
  chart: {
    title: 'الالتزام هذا الأسبوع',
    off: 'راحة',
    dayOff: '{{day}}: لا محطات',
    day: '{{day}}: {{value}}% في الموعد',
  },
  history: {
    title: 'سجل الورديات',
    seeAll: 'عرض الكل',
    onTime: '{{value}}% في الموعد',
    emptyTitle: 'لا ورديات سابقة بعد',
    emptyMessage: 'تظهر كل وردية هنا بعد انتهائها.',
    openToday: 'فتح شاشة اليوم',
  },
  ratings: {
    title: 'تقييماتي',
    passenger: 'من أحد الركاب',
    system: 'للالتزام بالموعد',
    trip: 'الرحلة {{seq}}',
    score: '{{score}} من 5',
    emptyTitle: 'لا تقييمات بعد',
    emptyMessage: 'تحصل على تقييم لكل رحلة تكملها.',
  },
  card: {
    title: 'بطاقة الموظف',
    codeLabel: 'رمز بطاقة الموظف',
    hint: 'وجّه الشاشة نحو القارئ',
    refreshIn: 'رمز جديد بعد {{seconds}} ث',
    offlineTitle: 'لا يتوفر الرمز دون اتصال',
    offlineMessage:
      'يصلح كل رمز لمدة دقيقتين، لذا يحتاج هاتفك إلى اتصال للحصول على رمز جديد.',
    errorTitle: 'تعذّر الحصول على الرمز',
  },
};
