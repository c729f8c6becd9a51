import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { Platform } from 'react-native';

function getDeliveredIosNotifications() {
  return new Promise((resolve) => PushNotificationIOS.getDeliveredNotifications(resolve));
}

/** Records the alerts that Detox cannot observe. Every call still reaches the native module. */
export function createAlertRecorder({ audio, alarmScheduler }) {
  const audioCalls = [];
  const iosNotifications = [];

  function wrapAudioMethod(target, methodName) {
    return (...args) => {
      audioCalls.push(methodName);
      return target[methodName](...args);
    };
  }

  // The native method removes the notifications, so they are read first.
  async function takeDeliveries() {
    if (Platform.OS === 'ios') iosNotifications.push(...(await getDeliveredIosNotifications()));
    return alarmScheduler.takeDeliveries();
  }

  return {
    audioCalls,
    iosNotifications,
    // A native module creates its methods on first access, so object spread would omit them.
    audio: new Proxy(audio, { get: wrapAudioMethod }),
    alarmScheduler: { ...alarmScheduler, takeDeliveries },
  };
}
