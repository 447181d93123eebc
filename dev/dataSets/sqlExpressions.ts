// Builds SQL expressions that derive pseudo-random values from a row index, so that SQLite generates the rows itself.

const MODULUS = 2 ** 31 - 1;

export type SqlExpressions = ReturnType<typeof createSqlExpressions>;

export function createSqlExpressions(seed: number) {
  /** An integer from 0 to `limit` - 1 that depends only on the seed, `index` and `salt`. */
  function buildRandom(index: string, salt: number, limit: number | string = MODULUS): string {
    const mixed = `(((${index}) * 48271 + ${(seed * 7919 + salt * 104_729) % MODULUS}) * 69621 % ${MODULUS})`;
    return `(${mixed} * ${mixed} % ${MODULUS} % (${limit}))`;
  }

  return {
    buildRandom,
    /** A UUID-shaped id with a random prefix, so that it lands in an index as a real one does. */
    buildId: (index: string, salt: number) =>
      `printf('%08x-0000-4000-8%03x-%012x', ${buildRandom(index, salt)} * 2, ${salt}, ${index})`,
    buildChoice: (index: string, salt: number, choices: string[]) =>
      `(CASE ${buildRandom(index, salt, choices.length)} ${choices.map((text, choiceIndex) => `WHEN ${choiceIndex} THEN '${text}'`).join(' ')} END)`,
  };
}

/** A table of one column, `n`, from 0 to `rowCount` - 1. */
export function buildSeries(rowCount: number): string {
  return `(WITH RECURSIVE series (n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM series WHERE n < ${rowCount - 1}) SELECT n FROM series)`;
}
