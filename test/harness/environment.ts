export const METRO_URL = 'http://127.0.0.1:8081';
export const PREVIEW_URL = `${METRO_URL}/assets/dev/public/index.html`;

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  smallPhone: { width: 375, height: 667 },
  tablet: { width: 1180, height: 820 },
  tabletPortrait: { width: 820, height: 1180 },
};
