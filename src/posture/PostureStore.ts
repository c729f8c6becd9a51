import type { Core } from '../core/Core';
import { createRequiredContext } from '../core/createRequiredContext';
import { createStore } from '../core/Store';
import type { PostureSensor } from './PostureSensor';

export function createPostureStore(_core: Core, _sensor: PostureSensor) {
  return createStore(null);
}

export const [PostureContext, usePostureStore] =
  createRequiredContext<ReturnType<typeof createPostureStore>>('PostureContext');
