export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs statements that have no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface SqlDatabase extends SqlConnection {
  /**
   * Commits when `task` resolves and rolls back when it rejects. Other callers wait until then,
   * so `task` must use only its `transaction` argument.
   */
  runTransaction(task: (transaction: SqlConnection) => Promise<void>): Promise<void>;
}
