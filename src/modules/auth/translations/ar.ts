import type { ArabicTranslations } from '../../../core';
import type { en } from './en';

export const ar: ArabicTranslations<typeof en> = {
  tagline: 'سجّل الدخول لعرض ورديتك',
  staffId: 'الرقم الوظيفي',
  password: 'كلمة المرور',
  signIn: 'تسجيل الدخول',
  forgotPassword: 'نسيت كلمة المرور؟ اطلب من مركز التحكم إعادة تعيينها.',
  version: 'الإصدار {{version}}',
  otherLanguage: 'English',
  staffIdMissing: 'أدخل رقمك الوظيفي.',
  passwordMissing: 'أدخل كلمة المرور.',
  locked:
    'محاولات خاطئة كثيرة. حاول مجددًا الساعة {{time}} أو اطلب من مركز التحكم فتح حسابك.',
  expired:
    'تم تسجيل خروجك. سجّل الدخول مجددًا، وكل ما لم يُرسل بعد محفوظ على هذا الهاتف.',
  errors: { invalid_credentials: 'الرقم الوظيفي أو كلمة المرور غير صحيحة.' },
};
