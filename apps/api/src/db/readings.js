import { sql } from 'kysely';

const INPUTS = Symbol('inputs');

const camelCase = (name) => name.replace(/_(.)/g, (_, next) => next.toUpperCase());

/** A field of the input in hand, as SQL of that type. */
const given = (field, type = 'uuid') => sql`(input->>${sql.lit(field)})::${sql.raw(type)}`;

/**
 * Joins queries into one prepared statement, which runs them for each of many inputs. Each of
 * `reads` is `(db, given) => query`. It yields its first row under its own name, or undefined.
 */
export function composeReading(db, name, reads) {
    const names = Object.keys(reads);
    // A column named "|" comes before those of each read.
    const columns = names.map((read) => sql`null as "|", ${sql.table(read)}.*`);
    const joins = names.map(
        (read) =>
            sql`left join lateral ${reads[read](db, given).limit(sql.lit(1))} ${sql.table(read)} on true`,
    );
    const { sql: text, parameters } = sql`
        select ${sql.join(columns)}
        from jsonb_array_elements(${INPUTS}::text::jsonb) with ordinality as inputs (input, place)
        ${sql.join(joins, sql` `)} order by place`.compile(db);

    function split(values, fields) {
        const state = {};
        let read = -1;
        let row;
        values.forEach((value, place) => {
            if (fields[place] === '|') [read, row] = [read + 1, {}];
            else row[fields[place]] = value;
            if (value !== null) state[names[read]] = row;
        });
        return state;
    }

    let fields;
    return {
        statementFor: (inputs) => ({
            name: `read ${name}`,
            text,
            values: parameters.map((value) => (value === INPUTS ? JSON.stringify(inputs) : value)),
            rowMode: 'array',
        }),
        /** What was read for each input, in their order. */
        statesOf(result) {
            fields ??= result.fields.map((field) => camelCase(field.name));
            return result.rows.map((values) => split(values, fields));
        },
    };
}
