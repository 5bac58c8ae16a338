import { isoOf } from '../../core/calendar';
import type { LogChange, Stay } from '../../core/stays';
import type { Database } from './database';
import { dayColumn, upsertSql, type Statement } from './sql';

const UPSERT = upsertSql('stays', [
  'id',
  'country_code',
  'arrival',
  'departure',
  'exemption',
  'note',
  'created_at',
  'updated_at',
]);

/** In the order of compareStays. */
export function readStays(database: Database): Promise<Stay[]> {
  return database.read<Stay>(
    `SELECT id, country_code AS countryCode,
      ${dayColumn('arrival')} AS arrival, ${dayColumn(
      'departure',
    )} AS departure,
      exemption, note, created_at AS createdAt, updated_at AS updatedAt
    FROM stays ORDER BY 3, 4 NULLS LAST, created_at, id`,
  );
}

export function logStatements({ saved, removedIds }: LogChange): Statement[] {
  return [
    ...removedIds.map(id => ({
      sql: 'DELETE FROM stays WHERE id = ?',
      params: [id],
    })),
    ...saved.map(stay => ({
      sql: UPSERT,
      params: [
        stay.id,
        stay.countryCode,
        isoOf(stay.arrival),
        stay.departure === null ? null : isoOf(stay.departure),
        stay.exemption,
        stay.note,
        stay.createdAt,
        stay.updatedAt,
      ],
    })),
  ];
}
