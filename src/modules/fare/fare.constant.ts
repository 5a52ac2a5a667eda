import type { ColorName, IconName, Tone } from '../../shared';
import type { FareMethod } from './fare.interface';

export const FARE_METHODS: FareMethod[] = ['card', 'cash', 'postpaid'];

export const METHOD_APPEARANCES: Record<
  FareMethod,
  { icon: IconName; tone: Tone; chartColor: ColorName }
> = {
  card: { icon: 'card-outline', tone: 'primary', chartColor: 'primary' },
  cash: { icon: 'cash-outline', tone: 'success', chartColor: 'success' },
  postpaid: { icon: 'time-outline', tone: 'warning', chartColor: 'accent' },
};
