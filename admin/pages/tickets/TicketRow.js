import { useTranslation } from 'react-i18next';
import Person from '../../components/Person';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import CategoryPill from './CategoryPill';

const TicketRow = ({ ticket, isSelected, onSelect }) => {
  const { t } = useTranslation();
  const { formatRelativeDay } = useTimeFormat();
  const { author, category, createdAt, text } = ticket;
  return (
    <button type="button" className="ticket-row" aria-current={isSelected} onClick={onSelect}>
      <span className="spread">
        <Person
          person={author}
          detail={`${t(`roles.${author.role}`)} · ${formatRelativeDay(createdAt)}`}
        />
        <CategoryPill category={category} />
      </span>
      <span className="ticket-excerpt">{text}</span>
    </button>
  );
};

export default TicketRow;
