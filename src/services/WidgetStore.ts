/** The storage that the home-screen widgets and the watch read while the app is closed. */
export interface WidgetStore {
  /** Replaces the snapshot and redraws the widgets. */
  writeSnapshot(text: string): Promise<void>;
  /** Returns the URL that opens the app at a route, such as `/harbour/binic`. */
  createUrl(path: string): string;
}
