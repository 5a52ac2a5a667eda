import { ar } from './ar';
import { en } from './en';

declare global {
  namespace Wardiya {
    interface Translations {
      common: typeof en;
    }
  }
}

export const commonTranslations = { en, ar };
