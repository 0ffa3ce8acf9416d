import Icon from './Icon';

/** `variant` is filled, outlined, danger or text. With no `label`, pass `aria-label`. */
const Button = ({ label, icon, variant = 'filled', isLoading, isDisabled, ...props }) => (
  <button
    type="button"
    className={`button button-${variant} ${isLoading ? 'spinner' : ''}`}
    disabled={isDisabled || isLoading}
    aria-busy={isLoading}
    {...props}
  >
    {icon && <Icon name={icon} />}
    {label && <span>{label}</span>}
  </button>
);

export default Button;
