import { METRO_URL } from './environment';

/** Builds the preview's bundle, whose first build takes longer than a test may. */
export default async function warmUpMetro() {
  const response = await fetch(
    `${METRO_URL}/dev/preview/index.bundle?platform=web&dev=true&minify=false`,
  );
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `Metro answered ${response.status}: ${body.slice(0, 1500)}`,
    );
  }
}
