import type { DataSource } from 'typeorm';

/** Returns the sorted names of the tables that have `text` in any column of any row. */
export const findTablesContaining = async (dataSource: DataSource, text: string): Promise<string[]> => {
  const tableNames: string[] = [];
  for (const { tableName } of dataSource.entityMetadatas) {
    const rows: unknown[] = await dataSource.query(
      `SELECT FROM "${tableName}" AS record WHERE strpos(record::text, $1) > 0`,
      [text],
    );
    if (rows.length > 0) {
      tableNames.push(tableName);
    }
  }
  return tableNames.sort();
};
