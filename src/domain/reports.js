const MAX_PERIOD_COUNT = 31;
const PERIOD_DAY_COUNTS = [1, 7, 30];

/**
 * Sums revenue minus expenses over days, weeks or 30-day periods: the shortest
 * that fit one chart. The last period is whole, so the first can be shorter.
 *
 * @param {{date: string, revenue: number, expenses: number}[]} days Oldest first.
 */
export function groupNetByPeriod(days) {
  const dayCount =
    PERIOD_DAY_COUNTS.find(count => days.length <= count * MAX_PERIOD_COUNT) ??
    PERIOD_DAY_COUNTS.at(-1);
  const periods = [];
  for (let end = days.length; end > 0; end -= dayCount) {
    const group = days.slice(Math.max(0, end - dayCount), end);
    periods.unshift({
      from: group[0].date,
      to: group.at(-1).date,
      net: group.reduce((net, day) => net + day.revenue - day.expenses, 0),
    });
  }
  return periods;
}
