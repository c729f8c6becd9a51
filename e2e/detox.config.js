module.exports = {
  testRunner: {
    args: { $0: 'jest', config: 'jest.config.js' },
    jest: { setupTimeout: 300_000 },
  },
  // The global `expect` remains Jest's.
  behavior: { init: { exposeGlobals: false } },
  artifacts: { rootDir: '../build/detox', plugins: { log: 'failing', screenshot: 'failing' } },
  apps: {
    ios: {
      type: 'ios.app',
      // Release, because a debug build loads the root index.js from Metro.
      build:
        'xcodebuild -workspace ../ios/GrillTimer.xcworkspace -scheme GrillTimer -configuration Release -sdk iphonesimulator -derivedDataPath ../ios/build/detox ENTRY_FILE=e2e/index.js',
      binaryPath: '../ios/build/detox/Build/Products/Release-iphonesimulator/GrillTimer.app',
    },
    android: {
      type: 'android.apk',
      build: 'cd ../android && ./gradlew :app:assembleDebug :app:assembleDebugAndroidTest -Pe2e',
      binaryPath: '../android/app/build/outputs/apk/debug/app-debug.apk',
    },
  },
  devices: {
    simulator: {
      type: 'ios.simulator',
      device: { type: process.env.IOS_SIMULATOR ?? 'iPhone 17' },
    },
    emulator: {
      type: 'android.emulator',
      device: { avdName: process.env.ANDROID_AVD ?? 'Pixel_9' },
    },
  },
  configurations: {
    ios: { device: 'simulator', app: 'ios' },
    android: { device: 'emulator', app: 'android' },
  },
};
