import type { ArabicTranslations } from '../../../core';
import type { en } from './en';

export const ar: ArabicTranslations<typeof en> = {};
