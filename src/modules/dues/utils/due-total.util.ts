import { toFils } from '../../../shared';
import type { Due } from '../dues.interface';

export function sumDues(dues: Due[]): number {
  return dues.reduce((total, due) => total + toFils(due.amount), 0);
}
