import type { createRandom } from '../../scripts/createRandom';

export type Random = ReturnType<typeof createRandom>;
