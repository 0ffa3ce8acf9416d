import { Avatar } from './ui';

const Person = ({ person, detail = person.email }) => (
  <span className="person">
    <Avatar name={person.name} />
    <span className="lines">
      <strong>{person.name}</strong>
      <span className="muted small">{detail}</span>
    </span>
  </span>
);

export default Person;
