import { endSession, useAgent } from '../api/session';
import Brand from './Brand';
import Person from './Person';
import { Button, Icon } from './ui';

const Sidebar = ({ sections, currentSection }) => {
  const agent = useAgent();
  return (
    <aside className="sidebar">
      <Brand />
      <nav aria-label="Sections">
        {sections.map(section => (
          <a
            key={section.hash}
            href={section.hash}
            aria-current={section === currentSection && 'page'}
          >
            <Icon name={section.icon} />
            {section.title}
          </a>
        ))}
      </nav>
      <div className="sidebar-account">
        <Person person={agent} />
        <Button variant="outlined" icon="logout" label="Sign out" onClick={() => endSession()} />
      </div>
    </aside>
  );
};

export default Sidebar;
