import axios from 'axios';

/** Joins the parts as a request does, whether or not `apiBaseUrl` ends in a slash. */
export function formatServerUrl(apiBaseUrl: string, path: string): string {
  return axios.getUri({ baseURL: apiBaseUrl, url: path });
}
