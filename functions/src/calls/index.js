import { confirmLicensure } from './confirmLicensure.js';
import { reportConnection } from './connection.js';
import { endVisit } from './endVisit.js';
import { getCallDetails } from './getCallDetails.js';
import { joinRoom } from './joinRoom.js';
import { leaveRoom } from './leaveRoom.js';
import { reportPosition, reportRegion } from './location.js';
import { deleteOrphanedSignals } from './room.js';

export const actions = {
  confirmLicensure,
  endVisit,
  getCallDetails,
  joinRoom,
  leaveRoom,
  reportConnection,
  reportPosition,
  reportRegion,
};

export const sweeps = { deleteOrphanedSignals };
