// An entry imports only the entries in the rows below it.
const SOURCE_ROWS = [
  ['navigation'],
  ['store'],
  ['modules'],
  ['shared'],
  ['core'],
  ['platform'],
  ['config'],
];
const MODULE_ROWS = [
  ['board'],
  ['report'],
  ['today', 'driving', 'planner', 'profile', 'settings', 'queue'],
  ['fare'],
  ['dues', 'message'],
  ['guidance'],
  ['trip'],
  ['shift'],
  ['route', 'fleet', 'notification'],
  ['auth'],
];

function buildLayerZones(directory, rows) {
  return rows.flatMap((row, rowIndex) =>
    row.flatMap(name =>
      rows
        .slice(0, rowIndex + 1)
        .flat()
        .filter(otherName => otherName !== name)
        .map(otherName => ({
          target: `${directory}/${name}`,
          from: `${directory}/${otherName}`,
        })),
    ),
  );
}

const moduleNames = MODULE_ROWS.flat();
const indexOnlyZones = moduleNames.map(name => ({
  target: [
    'src/navigation',
    'src/store',
    ...moduleNames
      .filter(otherName => otherName !== name)
      .map(otherName => `src/modules/${otherName}`),
  ],
  from: `src/modules/${name}`,
  except: ['./index.ts'],
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['*.generated.ts', '/build', '/server', '/test-results'],
  rules: {
    'react/react-in-jsx-scope': 'off',
    'import/order': [
      'error',
      {
        groups: [
          ['builtin', 'external'],
          ['parent', 'sibling', 'index'],
        ],
        'newlines-between': 'always',
      },
    ],
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['src/**', 'index.js'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'no-console': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              { target: ['src', 'index.js'], from: 'dev' },
              ...buildLayerZones('src', SOURCE_ROWS),
              ...buildLayerZones('src/modules', MODULE_ROWS),
              ...indexOnlyZones,
            ],
          },
        ],
      },
    },
  ],
};
