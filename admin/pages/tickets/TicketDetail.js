import { useTranslation } from 'react-i18next';
import Person from '../../components/Person';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import CategoryPill from './CategoryPill';
import ReplyForm from './ReplyForm';

const TicketDetail = ({ ticket, onDone }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const { author } = ticket;
  return (
    <section className="card ticket-detail" aria-label={`Ticket from ${author.name}`}>
      <div className="spread">
        <Person person={author} detail={`${t(`roles.${author.role}`)} · ${author.email}`} />
        <CategoryPill category={ticket.category} />
      </div>
      <div className="ticket-messages">
        <figure className="bubble">
          <p lang={ticket.language}>{ticket.text}</p>
          <figcaption>{formatDateTime(ticket.createdAt, 'medium')}</figcaption>
        </figure>
        {ticket.reply && (
          <figure className="bubble bubble-reply">
            <p>{ticket.reply}</p>
            <figcaption>Support · {formatDateTime(ticket.repliedAt, 'medium')}</figcaption>
          </figure>
        )}
      </div>
      <ReplyForm ticket={ticket} onDone={onDone} />
    </section>
  );
};

export default TicketDetail;
