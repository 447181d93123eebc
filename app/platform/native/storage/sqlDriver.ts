import { open } from 'react-native-nitro-sqlite';
import type { SqlDriver, SqlValue } from '@/platform/storage';

export const sqlDriver: SqlDriver = {
  async open(databaseName) {
    const connection = open({ name: databaseName });
    return {
      async execute<Row>(sql: string, params: SqlValue[]) {
        const { results } = await connection.executeAsync(sql, params);
        return results as Row[];
      },
      async close() {
        connection.close();
      },
    };
  },
};
