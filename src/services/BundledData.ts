/** The data that ships inside the app. It was validated when the app was built. */
export interface BundledData {
  /** The parsed `version.json`. */
  readManifest(): unknown;
  /** The parsed content of one file that the manifest lists. */
  readFile(name: string): unknown;
}
