export const gameScoresSchema = [
  `CREATE TABLE game_scores (
    id TEXT PRIMARY KEY,
    score INTEGER NOT NULL,
    burnt INTEGER NOT NULL,
    playedAtWallMs INTEGER NOT NULL
  )`,
  `CREATE INDEX game_scores_by_score ON game_scores (score)`,
];
