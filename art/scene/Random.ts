import type { createRandom } from '../foods/toolkit/createRandom';

export type Random = ReturnType<typeof createRandom>;
