import { renderConsole } from '../../../admin/renderConsole';
import { backend } from '../backend';

renderConsole({ backend });
