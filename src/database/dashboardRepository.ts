import { and, eq, sql } from 'drizzle-orm';

import { addCalendarDays, addCalendarMonths } from '@/domain/calendar';
import type { CurrencyCode } from '@/domain/currency';
import type { QuoteScope } from '@/domain/quoteFilter';
import type { QuoteSummary } from '@/domain/quoteSummary';

import { selectCompany } from './companyRepository';
import type { Session } from './Database';
import { createScopeCondition, unindexedStatus } from './quotes/quoteConditions';
import { isQuoteClient, selectQuotePage, summaryColumns } from './quotes/quoteReads';
import type { RepositoryContext } from './RepositoryContext';
import { clients, quotes } from './schema';

const CHART_MONTH_COUNT = 6;
const RECENT_QUOTE_COUNT = 5;
const FOLLOW_UP_DAY_COUNT = 7;
const FOLLOW_UP_QUOTE_COUNT = 3;

export interface MonthlyValue {
  month: string;
  valueMinor: number;
}

export interface FollowUp {
  count: number;
  /** The `lastDate` of the `expiring` scope that lists all of these quotes. */
  lastDate: string;
  /** The first few, soonest expiry first. */
  quotes: QuoteSummary[];
}

export interface Dashboard {
  month: string;
  /** The company's default currency, which every value is in. */
  currency: CurrencyCode;
  counts: { created: number; sent: number; accepted: number; declined: number };
  acceptedValueMinor: number;
  /** The accepted quotes in other currencies, which `acceptedValueMinor` leaves out. */
  excludedQuoteCount: number;
  /** From 0 to 1. Null if no quote that was sent in the month is Accepted, Declined or Expired. */
  acceptanceRate: number | null;
  /** The accepted value of six months, oldest first, ending at `month`. */
  monthlyValues: MonthlyValue[];
  /** The five newest quotes of any month. */
  recentQuotes: QuoteSummary[];
  /** The Sent quotes that expire within 7 days of today. */
  followUp: FollowUp;
}

function countQuotes(session: Session, scope: QuoteScope): Promise<number> {
  return session.$count(quotes, createScopeCondition(scope));
}

async function selectAcceptanceRate(session: Session, month: string): Promise<number | null> {
  const isDecided = createScopeCondition({ kind: 'decided', month });
  const decidedCount = await session.$count(quotes, isDecided);
  if (decidedCount === 0) return null;
  return (await session.$count(quotes, and(isDecided, eq(unindexedStatus, 'Accepted')))) / decidedCount;
}

async function selectMonthlyValues(session: Session, lastMonth: string, currency: CurrencyCode) {
  const monthlyValues: MonthlyValue[] = [];
  for (let offset = 1 - CHART_MONTH_COUNT; offset <= 0; offset += 1) {
    const month = addCalendarMonths(lastMonth, offset);
    const [row] = await session
      // Unlike sum(), total() cannot overflow. It is exact up to 2^53.
      .select({ valueMinor: sql<number>`total(${quotes.totalMinor})` })
      .from(quotes)
      .where(createScopeCondition({ kind: 'acceptedValue', month, currency }));
    monthlyValues.push({ month, valueMinor: row?.valueMinor ?? 0 });
  }
  return monthlyValues;
}

async function selectFollowUp(session: Session, today: string): Promise<FollowUp> {
  const scope = { kind: 'expiring', lastDate: addCalendarDays(today, FOLLOW_UP_DAY_COUNT) } as const;
  const firstQuotes = await session
    .select(summaryColumns)
    .from(quotes)
    .leftJoin(clients, isQuoteClient)
    .where(createScopeCondition(scope))
    .orderBy(quotes.validUntil, quotes.insertionOrder)
    .limit(FOLLOW_UP_QUOTE_COUNT);
  return { count: await countQuotes(session, scope), lastDate: scope.lastDate, quotes: firstQuotes };
}

export function createDashboardRepository(context: RepositoryContext) {
  return {
    /** Returns the figures of the local `month` (`YYYY-MM`). Each matches the QuoteScope of its name. */
    getDashboard: (month: string): Promise<Dashboard> =>
      context.runQuery(async (session) => {
        const { defaultCurrency: currency } = await selectCompany(session);
        const monthlyValues = await selectMonthlyValues(session, month, currency);
        const recentPage = await selectQuotePage(session, {}, { cursor: null, limit: RECENT_QUOTE_COUNT });
        return {
          month,
          currency,
          counts: {
            created: await countQuotes(session, { kind: 'created', month }),
            sent: await countQuotes(session, { kind: 'sent', month }),
            accepted: await countQuotes(session, { kind: 'accepted', month }),
            declined: await countQuotes(session, { kind: 'declined', month }),
          },
          acceptedValueMinor: monthlyValues.at(-1)?.valueMinor ?? 0,
          excludedQuoteCount: await countQuotes(session, { kind: 'acceptedOtherCurrency', month, currency }),
          acceptanceRate: await selectAcceptanceRate(session, month),
          monthlyValues,
          recentQuotes: recentPage.items,
          followUp: await selectFollowUp(session, context.getToday()),
        };
      }),
  };
}
