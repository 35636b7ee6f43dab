import { convertTemperature, getWeatherCondition } from './weather';

test.each([
  [0, 'clear'],
  [48, 'fog'],
  [67, 'freezingRain'],
  [86, 'snow'],
  [97, 'thunderstorm'],
  [42, 'unknown'],
])('WMO code %i is %s', (code, expected) => {
  expect(getWeatherCondition(code)).toBe(expected);
});

test('Celsius converts to whole degrees Fahrenheit', () => {
  expect(convertTemperature(16, 'fahrenheit')).toBe(61);
});

test('a temperature just below zero rounds to 0 without a sign', () => {
  expect(convertTemperature(-0.3, 'celsius')).toBe(0);
});
