/** Where a run of rows begins on its leaderboard. */
export interface RankStart {
  /** The first row's rank. */
  rank: number;
  /** The first row's position, from 1. It is past `rank` when equal scores come before the run. */
  position: number;
}

export interface Ranked<Row> {
  rank: number;
  row: Row;
}

/** Ranks neighbours on a leaderboard, best first. Equal scores share a rank: 1, 2, 2, 4. */
export function withSharedRanks<Row extends { score: number }>(
  rows: readonly Row[],
  start: RankStart = { rank: 1, position: 1 },
): Ranked<Row>[] {
  let { rank } = start;
  return rows.map((row, index) => {
    if (index > 0 && row.score !== rows[index - 1]?.score) {
      rank = start.position + index;
    }
    return { rank, row };
  });
}
