/** Derived from the dev server's port, so that the app finds the data host with no setting. */
export function getDataHostPort(devServerPort: number): number {
  return devServerPort + 9;
}
