// The one row in which workers say that they are alive, and what the last reconcile found.

export const readUpkeep = (db) => db.selectFrom('upkeep').selectAll().executeTakeFirst();

export const upkeepUpdate = (db, fields) => db.updateTable('upkeep').set(fields).returningAll();
