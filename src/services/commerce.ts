export interface CommerceServices {
  /** The server's address, or null in a build without a server. */
  apiBaseUrl: string | null;
}
