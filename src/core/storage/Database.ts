export type SqlValue = string | number | null;
export type Statement = [sql: string, params: SqlValue[]];

export interface Database {
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** All of the statements or none of them. */
  write(statements: Statement[]): Promise<void>;
}

/** One call at a time, in order: on a single connection a read would otherwise see half a transaction. */
export function serialized(connection: Database): Database {
  let last: Promise<unknown> = Promise.resolve();
  function enqueue<T>(work: () => Promise<T>): Promise<T> {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  }
  return {
    query: <Row>(sql: string, params?: SqlValue[]) =>
      enqueue(() => connection.query<Row>(sql, params)),
    write: (statements) => enqueue(() => connection.write(statements)),
  };
}
