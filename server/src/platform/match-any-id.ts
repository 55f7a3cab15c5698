import { sql, type Expression } from 'kysely';

/** The right operand of `=`. Unlike `in`, it accepts an empty list and binds one parameter. */
export function matchAnyId(ids: string[]): Expression<string> {
  return sql`any(${ids}::uuid[])`;
}
