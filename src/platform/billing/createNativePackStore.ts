import type { Clock } from '../../core/Clock';
import type { PackStore } from '../../packs/PackStore';
import type { Spec } from '../spec/NativeGrillDevice';

export function createNativePackStore(_nativeModule: Spec, _clock: Clock): PackStore {
  throw new Error('unfinished');
}
