const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['@arnika/test/screens/setup'],
});

module.exports = {
  projects: ['ios', 'android'].map(onPlatform),
  testTimeout: 60_000,
  maxWorkers: 2,
};
