import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

/**
 * The app's native module. Structured values cross the bridge as JSON strings; each comment names
 * the TypeScript type that defines the format. Native code emits an event only after the matching
 * `start…` call, because emitting before JavaScript has loaded the module crashes.
 */
export interface Spec extends TurboModule {
  /** Milliseconds since boot, including sleep. */
  getMonotonicMs(): number;
  /** Android's boot counter. iOS has none and returns 0. */
  getBootCount(): number;
  is24HourClock(): boolean;
  /** The regional preference: `celsius` or `fahrenheit`. */
  getTemperatureUnit(): string;
  setKeepAwake(isEnabled: boolean): void;

  /**
   * Replaces and persists the schedule (JSON of `NativeAlarmSchedule`). Resolves with the ids of
   * the alarms that AlarmKit accepted on iOS, and of all future alarms on Android.
   */
  setAlarmSchedule(scheduleJson: string): Promise<string[]>;
  /** Resolves with JSON of `AlarmDelivery[]` and removes those notifications. */
  takeAlarmDeliveries(): Promise<string>;
  areNotificationsEnabled(): Promise<boolean>;
  openNotificationSettings(): void;
  /**
   * Access to exact alarms on Android and to AlarmKit on iOS: `unsupported`, `undetermined`,
   * `denied` or `granted`.
   */
  getAlarmClockAccess(): string;
  /** Opens the exact alarm setting on Android; shows the AlarmKit prompt on iOS. */
  requestAlarmClockAccess(): Promise<void>;
  /** Declares that JavaScript is running, and therefore plays alarms in the foreground. */
  startAlarmUpdates(): void;
  /** JSON of `QueuedAlarmAction[]`, oldest first. */
  getQueuedAlarmActions(): string;
  removeQueuedAlarmActions(actionIds: string[]): void;
  /** Emits the id of the queued action. */
  readonly onAlarmActionQueued: CodegenTypes.EventEmitter<string>;

  /** Plays `sounds/<soundName>.wav` once as an alarm, replacing the previous alarm sound. */
  playAlarmSound(soundName: string, volume: number): void;
  /** Vibrates one alarm pattern of about one second. */
  vibrateAlarm(): void;
  /** Speaks with an offline voice; does nothing when the device has none. */
  speakText(text: string, volume: number): void;
  /** Stops the alarm sound, the alarm vibration and speech. */
  stopAlarmOutput(): void;
  /** Plays `sounds/<soundName>.wav` once, mixed with other audio. Effects may overlap. */
  playSoundEffect(soundName: string): void;
  /** `kind` is `selection`, `impact`, `success` or `error`. */
  playHaptic(kind: string): void;
  /** Starts the synthesizer, or updates it when it is running. `intensity` is 0 to 1. */
  startAmbientSound(intensity: number): void;
  stopAmbientSound(): void;
  triggerSizzleBurst(): void;

  /** Emits the current reading, then every change while the app is in the foreground. */
  startPostureUpdates(): void;
  /** Emits JSON of `PostureReading`. */
  readonly onPostureReading: CodegenTypes.EventEmitter<string>;

  // The billing methods resolve with JSON of `BillingResponse`, for failures too.
  queryProducts(productIds: string[]): Promise<string>;
  /** Resolves when the system's payment sheet closes. */
  purchaseProduct(productId: string): Promise<string>;
  /** Lists current purchases. On iOS, `shouldSync` first calls `AppStore.sync()`, which prompts. */
  queryPurchases(shouldSync: boolean): Promise<string>;
  /** Acknowledges (Play) or finishes (StoreKit) the purchase. */
  finishPurchase(purchaseToken: string): Promise<string>;
  startPurchaseUpdates(): void;
  /** Emits JSON of `BillingResponse` for changes that no `purchaseProduct` call is waiting for. */
  readonly onPurchasesUpdated: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('GrillDevice');
