import { getInitials } from '../../../src/utils/formatName';

const Avatar = ({ name }) => (
  <span className="avatar" aria-hidden>
    {getInitials(name)}
  </span>
);

export default Avatar;
