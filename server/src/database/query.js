// In this module and in every queries.js, db is the pool or a transaction's client.

const statementNames = new Map();
const propertyNames = new Map();

function getStatementName(sql) {
  if (!statementNames.has(sql)) {
    statementNames.set(sql, `statement_${statementNames.size}`);
  }
  return statementNames.get(sql);
}

function getPropertyName(columnName) {
  if (!propertyNames.has(columnName)) {
    const camelCaseName = columnName.replace(/_(.)/g, (_, letter) =>
      letter.toUpperCase(),
    );
    propertyNames.set(columnName, camelCaseName);
  }
  return propertyNames.get(columnName);
}

// A named statement is parsed once per connection, so sql must not contain values.
function runPreparedStatement(db, sql, values) {
  const name = getStatementName(sql);
  return db.query({ name, text: sql, values, rowMode: 'array' });
}

/** Runs one statement and returns its rows with camelCase keys. */
export async function queryRows(db, sql, values = []) {
  const { fields, rows } = await runPreparedStatement(db, sql, values);
  const keys = fields.map(field => getPropertyName(field.name));
  return rows.map(columns => {
    const row = {};
    keys.forEach((key, index) => {
      row[key] = columns[index];
    });
    return row;
  });
}

/** Runs one statement and returns its first row, or null. */
export async function queryRow(db, sql, values = []) {
  const rows = await queryRows(db, sql, values);
  return rows[0] ?? null;
}

/** Runs one statement and returns the number of rows that it affected. */
export async function executeStatement(db, sql, values = []) {
  const { rowCount } = await runPreparedStatement(db, sql, values);
  return rowCount;
}

/** Calls callback(client) in a transaction that commits unless it throws. */
export async function runTransaction(pool, callback) {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const result = await callback(client);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}
