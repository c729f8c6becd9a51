export const gameScoresSchema: string[] = [];
