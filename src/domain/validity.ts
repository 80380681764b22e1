import { addCalendarDays } from './calendar';

export function calculateValidUntil(issueDate: string, validityDays: number): string {
  return addCalendarDays(issueDate, validityDays);
}

/** The day of `validUntil` itself is still valid. Both parameters are `YYYY-MM-DD`. */
export function isPastValidity(validUntil: string, today: string): boolean {
  return today > validUntil;
}
