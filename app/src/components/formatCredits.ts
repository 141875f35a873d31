import { formatCount } from '../formatting/counts';

export function formatCredits(credits: number): string {
  return formatCount(credits, 'credit');
}
