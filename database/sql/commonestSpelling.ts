import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/**
 * An aggregate that returns the most frequent value of `column` in its group. groupRows, a `from`
 * clause that selects the group's rows again, is only evaluated where the spellings differ.
 */
export function selectCommonestSpelling<Value>(column: SQLWrapper, groupRows: SQL): SQL<Value> {
  return sql`iif(min(${column}) is max(${column}), min(${column}), (
    select ${column} from ${groupRows} group by ${column} order by count(*) desc, ${column} limit 1))`;
}
