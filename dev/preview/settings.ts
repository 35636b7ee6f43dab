const parameters = new URLSearchParams(window.location.search);

/** The control pages of the stand-in computers to discover: `?computer=<url>`, repeatable. */
export const COMPUTER_URLS = parameters.has('computer')
  ? parameters.getAll('computer').filter(Boolean)
  : ['http://127.0.0.1:47811'];

/** The server's address: `?api=<url>`. An empty value gives a build without a server. */
export const API_BASE_URL =
  (parameters.get('api') ?? 'http://127.0.0.1:8080') || null;

/** The device's text size: set `localStorage.previewFontScale = 1.35` and reload. */
export const FONT_SCALE = Number(localStorage.getItem('previewFontScale') ?? 1);
