import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDisciplines } from '../../src/utils/formatDisciplines';
import { useActionPages } from '../api/actions';
import Person from './Person';
import { formatLicenses } from './RoleSummary';
import { PagedList, SearchBox } from './ui';

const NO_MATCHES = { icon: 'account-search-outline', title: 'Nobody found' };

/** Selects one of the people who match `filter`, an input of `admin.findPeople`. */
const PersonPicker = ({ label, filter, emptyMessage, value, onChange }) => {
  const { t } = useTranslation();
  const groupName = useId();
  const [search, setSearch] = useState('');
  const people = useActionPages('admin.findPeople', { ...filter, search });

  const describePerson = ({ role, email, credentials }) =>
    credentials
      ? `${formatDisciplines(credentials.disciplines)} · ${formatLicenses(credentials)}`
      : `${t(`roles.${role}`)} · ${email}`;

  return (
    <fieldset className="field">
      <legend>{label}</legend>
      <SearchBox label="Search people" onSearch={setSearch} />
      <div className="picker-list">
        <PagedList query={people} empty={{ ...NO_MATCHES, message: emptyMessage }}>
          {people.items.map(person => (
            <label key={person.id} className="picker-option">
              <Person person={person} detail={describePerson(person)} />
              <input
                type="radio"
                name={groupName}
                checked={person.id === value?.id}
                onChange={() => onChange(person)}
              />
            </label>
          ))}
        </PagedList>
      </div>
    </fieldset>
  );
};

export default PersonPicker;
