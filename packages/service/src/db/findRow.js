/** The row of `table` whose columns equal `where`, or undefined. */
export function findRow(db, table, where) {
    let query = db.selectFrom(table).selectAll();
    for (const [column, value] of Object.entries(where)) query = query.where(column, '=', value);
    return query.executeTakeFirst();
}
