import initSqlJs from 'sql.js';

const sqlJs = initSqlJs();

/** In-memory SQLite files that keep their content after close, as files on a disk do. */
export function createSqlJsFiles() {
  const databaseByName = new Map();
  return {
    listFileNames: () => [...databaseByName.keys()],
    async openDatabase(fileName) {
      const database = databaseByName.get(fileName) ?? new (await sqlJs).Database();
      databaseByName.set(fileName, database);
      return {
        executeScript: async (sql) => void database.exec(sql),
        executeQuery: async (sql, params) => database.exec(sql, params)[0]?.values ?? [],
        close: async () => undefined,
      };
    },
    deleteDatabase: async (fileName) => void databaseByName.delete(fileName),
  };
}
