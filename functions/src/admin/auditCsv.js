import { stringify } from 'csv-stringify/sync';

const COLUMNS = {
  time_utc: event => new Date(event.at).toISOString(),
  actor_name: event => event.actor?.name,
  actor_role: event => event.actorRole,
  actor_id: event => event.actorId,
  action: event => event.action,
  verb: event => event.verb,
  record_type: event => event.recordType,
  record_id: event => event.recordId,
  patient_name: event => event.patient?.name,
  patient_ids: event => event.patientIds.join(' '),
  outcome: event => event.outcome,
  reason: event => event.reason,
  event_id: event => event.id,
};

/** Users choose their names, so a cell that a spreadsheet would run as a formula is escaped. */
export const formatAuditCsv = (events, { isFirstPage }) =>
  stringify(
    events.map(event => Object.values(COLUMNS).map(getCell => getCell(event))),
    {
      columns: Object.keys(COLUMNS),
      header: isFirstPage,
      // Excel reads UTF-8 only after a byte order mark.
      bom: isFirstPage,
      escape_formulas: true,
      quoted: true,
      record_delimiter: 'windows',
    },
  );
