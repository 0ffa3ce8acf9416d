import { useEffect, useState } from 'react';
import { LIMITS } from '../../../functions/domain/limits';
import Icon from './Icon';

const DEBOUNCE_MS = 300;

/** Calls `onSearch`, which must be stable, once typing pauses. */
const SearchBox = ({ label, onSearch }) => {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  // Enter would otherwise submit an enclosing form.
  const handleKeyDown = event => {
    if (event.key === 'Enter') event.preventDefault();
  };

  return (
    <div className="search-box">
      <Icon name="magnify" />
      <input
        type="search"
        className="input"
        aria-label={label}
        placeholder="Search by name or email"
        maxLength={LIMITS.nameLength}
        value={text}
        onChange={event => setText(event.target.value)}
        onKeyDown={handleKeyDown}
      />
    </div>
  );
};

export default SearchBox;
