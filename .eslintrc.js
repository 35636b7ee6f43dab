const { readdirSync } = require('node:fs');
const path = require('node:path');

/** The directories of src/, from the highest layer to the lowest. Imports point down. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['services', 'i18n'],
  ['utils'],
  ['types', 'constants'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(directory => `src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(directory => `src/${directory}`),
  message: 'Imports point from higher layers to lower ones.',
}));

const screenZones = readdirSync(path.join(__dirname, 'src/screens')).map(
  screen => ({
    target: `src/screens/${screen}`,
    from: 'src/screens',
    except: [screen],
    message: 'Move a part that two screens share to components/ or hooks/.',
  }),
);

const entryPointZones = [
  {
    target: ['src', 'index.js'],
    from: ['dev', 'test'],
    message: 'The release app holds no stand-in.',
  },
  {
    target: [
      'src/*',
      'src/!(services)/**',
      'src/services/*',
      'src/services/!(native)/**',
    ],
    from: 'src/services/native',
    message: 'Only entry points import native adapters.',
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', '*.generated.*'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [...layerZones, ...screenZones, ...entryPointZones],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'lucide-react-native',
                allowTypeImports: true,
                message:
                  'Import lucide-react-native/icons/<name>. The index bundles every icon.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['*.test.ts', '*.test.tsx'],
      rules: { 'import/no-restricted-paths': 'off' },
    },
  ],
};
