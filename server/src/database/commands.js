import { migrateDatabase } from './migrateDatabase.js';

export default function addDatabaseCommands(program, createAction) {
  program
    .command('migrate')
    .description('apply pending database migrations')
    .action(
      createAction(async ({ pool, print }) => {
        const names = await migrateDatabase(pool);
        names.forEach(name => print(`Applied ${name}`));
        print('The database is up to date.');
      }),
    );
}
