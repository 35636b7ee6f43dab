import fc from 'fast-check';

fc.configureGlobal({ seed: 47810, numRuns: 200 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
