import { useState } from 'react';
import { AUDIT_OUTCOMES, USER_ROLES } from '../../../functions/domain/admin/schema';
import { formatTimeZone } from '../../../src/utils/formatTimeZone';
import { useActionPages } from '../../api/actions';
import { useAuditExport } from '../../api/auditExport';
import { useAgent } from '../../api/session';
import { Button, ErrorNotice, Field, Page, PagedTable } from '../../components/ui';
import AuditEventCells, { OUTCOME_PILLS } from './AuditEventCells';
import DateFilter from './DateFilter';
import PersonFilter from './PersonFilter';

const NO_EVENTS = {
  icon: 'shield-search',
  title: 'No events match',
  message: 'Clear a filter or choose more days.',
};

const AuditLogPage = () => {
  const { timezone } = useAgent();
  const [filters, setFilters] = useState({});
  const { actor, patient, ...otherFilters } = filters;
  const input = { ...otherFilters, actorId: actor?.id, patientId: patient?.id };
  // Each read adds an event, which would shift the rows every time the window regains focus.
  const events = useActionPages('admin.listAuditEvents', input, { refetchOnWindowFocus: false });
  const csvExport = useAuditExport();
  const changeFilters = changes => setFilters({ ...filters, ...changes });
  const dateError = events.error?.reason === 'auditDatesReversed' ? events.error : null;

  const exportButton = (
    <Button
      variant="outlined"
      icon="tray-arrow-down"
      label="Export CSV"
      isDisabled={events.items.length === 0}
      isLoading={csvExport.isPending}
      onClick={() => csvExport.mutate(input)}
    />
  );

  return (
    <Page
      title="Audit log"
      description={`Who opened or changed what, newest first, in ${formatTimeZone(timezone)}.`}
      action={exportButton}
    >
      <div className="card audit-filters">
        <PersonFilter
          label="Actor"
          roles={USER_ROLES}
          value={actor}
          onChange={person => changeFilters({ actor: person })}
        />
        <PersonFilter
          label="Patient"
          roles={['patient']}
          value={patient}
          onChange={person => changeFilters({ patient: person })}
        />
        <Field
          as="select"
          label="Outcome"
          onChange={event => changeFilters({ outcome: event.target.value || undefined })}
        >
          <option value="">Any outcome</option>
          {AUDIT_OUTCOMES.map(outcome => (
            <option key={outcome} value={outcome}>
              {OUTCOME_PILLS[outcome].label}
            </option>
          ))}
        </Field>
        <DateFilter label="From" onChange={fromDate => changeFilters({ fromDate })} />
        <DateFilter label="To" onChange={toDate => changeFilters({ toDate })} />
      </div>
      <ErrorNotice error={dateError ?? csvExport.error} />
      {!dateError && (
        <PagedTable
          label="Audit events"
          query={events}
          columns={['Time', 'Actor', 'Action', 'Patient', 'Outcome']}
          renderCells={event => <AuditEventCells event={event} onFilter={changeFilters} />}
          empty={NO_EVENTS}
        />
      )}
    </Page>
  );
};

export default AuditLogPage;
