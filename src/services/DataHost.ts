export interface DataRequestLimits {
  readonly timeoutMs: number;
  readonly maxByteCount: number;
}

export interface DataHost {
  /** Gets `/data/<path>` as text. Rejects on a status other than 200 or an exceeded limit. */
  fetchText(path: string, limits: DataRequestLimits): Promise<string>;
}
