export { v4 as createClientId } from 'uuid';
