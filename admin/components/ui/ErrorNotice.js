import { describeError } from '../../../src/utils/describeError';
import Notice from './Notice';

const ErrorNotice = ({ error }) => error && <Notice tone="danger">{describeError(error)}</Notice>;

export default ErrorNotice;
