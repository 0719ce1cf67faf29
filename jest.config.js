const part = name => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  modulePathIgnorePatterns: ['<rootDir>/out/'],
  transform: {
    '\\.[mc]?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', {targets: {node: 'current'}}], '@babel/preset-typescript'],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
  moduleNameMapper: {
    '^(@dr.pogodin/react-native-fs|react-native-blob-util)$': '<rootDir>/test/support/nodeDisk.ts',
    '^react-native-quick-(crypto|base64)$': '<rootDir>/dev/preview/standIns/nativeCodecs.ts',
    '^react-native-keychain$': '<rootDir>/test/support/memoryKeychain.ts',
    '^@react-native-async-storage/async-storage$': '<rootDir>/test/support/memoryStorage.ts',
  },
});

module.exports = {testTimeout: 180_000, projects: ['unit', 'rules', 'functions'].map(part)};
