import type { ArabicTranslations } from '../../../core';
import type { en } from './en';

export const ar: ArabicTranslations<typeof en> = {
  maneuvers: {
    slight_left: 'اتجه قليلًا إلى اليسار',
    left: 'انعطف يسارًا',
    sharp_left: 'انعطف يسارًا بحدّة',
    slight_right: 'اتجه قليلًا إلى اليمين',
    right: 'انعطف يمينًا',
    sharp_right: 'انعطف يمينًا بحدّة',
    u_turn: 'استدر للخلف',
  },
  roundabout: {
    exit: 'عند الدوار، اسلك المخرج {{exitNumber}}',
    straight: 'عند الدوار، تابع إلى الأمام',
    left: 'عند الدوار، اتجه يسارًا',
    right: 'عند الدوار، اتجه يمينًا',
    back: 'عند الدوار، عُد في الاتجاه المعاكس',
  },
  onto: '{{action}} إلى {{street}}',
  then: 'ثم',
  continueTo: 'تابع إلى {{stop}}',
  headTo: 'توجّه إلى {{stop}}',
  offRoute: 'خارج المسار',
  returnToRoute: 'المسار على بُعد {{distance}}. اتبع الخط المتقطع.',
  endOfRoute: 'نهاية المسار',
  speech: {
    prepare: 'بعد {{meters}} متر، {{instruction}}.',
    followedBy: '{{instruction}}، ثم {{action}}.',
    nextStop: 'المحطة التالية: {{stop}}.',
    lastStop: 'المحطة الأخيرة: {{stop}}.',
    offRoute: 'لقد خرجت عن المسار.',
    hold: 'وصلت مبكرًا. انتظر في هذه المحطة حتى {{time}}.',
  },
  notice: {
    title: 'الوردية جارية',
    text: 'يشارك تطبيق وردية موقع الحافلة حتى تنهي ورديتك.',
  },
  disclosure: {
    title: 'الموقع أثناء ورديتك',
    message:
      'يجمع تطبيق وردية موقع هذا الهاتف من بدء الوردية حتى إنهائها، حتى عند إغلاق التطبيق أو إطفاء الشاشة.',
    directions: 'يرشدك في الطريق ويسجّل وصولك إلى كل محطة',
    sharing: 'يُظهر الحافلة لمركز التحكم وفي معلومات الركاب',
    limits: 'لا يعمل خارج الوردية أبدًا. تُحذف المواقع بعد 30 يومًا.',
    accept: 'متابعة',
    decline: 'ليس الآن',
  },
  access: {
    title: 'الموقع متوقف',
    message: 'لا إرشادات ولا وصول تلقائي. اضغط «وصلت إلى المحطة» عند كل محطة.',
    banner: 'الموقع متوقف. لن يُسجَّل وصولك تلقائيًا.',
    turnOn: 'تشغيل',
  },
};
