import { Icon } from './ui';

const RemovableChip = ({ name, detail, onRemove }) => (
  <li className="chip">
    <span>
      {name} {detail && <span className="muted">{detail}</span>}
    </span>
    <button type="button" aria-label={`Remove ${name}`} onClick={onRemove}>
      <Icon name="close" />
    </button>
  </li>
);

export default RemovableChip;
