import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TICKET_STATUSES } from '../../../functions/domain/admin/schema';
import { TICKET_CATEGORIES } from '../../../functions/domain/tickets/form';
import { useActionPages } from '../../api/actions';
import { Button, EmptyState, Page, PagedList, SegmentedControl } from '../../components/ui';
import TicketDetail from './TicketDetail';
import TicketRow from './TicketRow';

const EMPTY_MESSAGES = {
  open: 'New requests from patients and therapists will appear here.',
  answered: 'A ticket moves here once it has a reply.',
  closed: 'A ticket moves here once it is closed.',
};

const TicketsPage = () => {
  const { t } = useTranslation();
  const [filters, setFilters] = useState({ status: 'open' });
  // A copy, so that a refresh cannot swap the ticket while a reply is being typed.
  const [selectedTicket, setSelectedTicket] = useState(null);
  const tickets = useActionPages('admin.listTickets', filters);

  const changeFilters = changes => {
    setFilters({ ...filters, ...changes });
    setSelectedTicket(null);
  };

  const refreshButton = (
    <Button
      variant="outlined"
      icon="refresh"
      label="Refresh"
      isLoading={tickets.isRefetching}
      onClick={() => tickets.refetch()}
    />
  );

  return (
    <Page
      title="Tickets"
      description="Requests sent from the app. Open tickets are listed oldest first."
      action={refreshButton}
    >
      <div className="toolbar">
        <SegmentedControl
          label="Status"
          options={TICKET_STATUSES.map(value => ({ value, label: t(`support.statuses.${value}`) }))}
          value={filters.status}
          onChange={status => changeFilters({ status })}
        />
        <select
          className="input"
          aria-label="Category"
          onChange={event => changeFilters({ category: event.target.value || undefined })}
        >
          <option value="">All categories</option>
          {TICKET_CATEGORIES.map(category => (
            <option key={category} value={category}>
              {t(`support.categories.${category}`)}
            </option>
          ))}
        </select>
      </div>
      <div className="ticket-panes">
        <section className="card ticket-queue" aria-label="Queue">
          <PagedList
            query={tickets}
            empty={{
              icon: 'inbox-outline',
              title: `No ${filters.status} tickets${filters.category ? ' in this category' : ''}`,
              message: EMPTY_MESSAGES[filters.status],
            }}
          >
            {tickets.items.map(ticket => (
              <TicketRow
                key={ticket.id}
                ticket={ticket}
                isSelected={ticket.id === selectedTicket?.id}
                onSelect={() => setSelectedTicket(ticket)}
              />
            ))}
          </PagedList>
        </section>
        {selectedTicket && (
          <TicketDetail
            key={selectedTicket.id}
            ticket={selectedTicket}
            onDone={() => setSelectedTicket(null)}
          />
        )}
        {!selectedTicket && tickets.items.length > 0 && (
          <div className="card ticket-detail">
            <EmptyState
              icon="message-reply-text-outline"
              title="Choose a ticket"
              message="Read it in full and reply here."
            />
          </div>
        )}
      </div>
    </Page>
  );
};

export default TicketsPage;
