import { exportNote } from './exportNote.js';
import { exportProgram } from './exportProgram.js';
import { exportRecord } from './exportRecord.js';
import { exportReport } from './exportReport.js';

export const actions = { exportNote, exportProgram, exportRecord, exportReport };

// One export can hold a 30 MB response in memory several times over.
export const callableOptions = { memory: '1GiB', concurrency: 4, timeoutSeconds: 120 };
