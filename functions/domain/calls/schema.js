import { boolean, number, object } from 'yup';
import { idField } from '../fields.js';
import { regionField } from '../regions.js';

export const visitReferenceSchema = object({ appointmentId: idField.required() });

export const positionReportSchema = visitReferenceSchema.shape({
  latitude: number().min(-90).max(90).required(),
  longitude: number().min(-180).max(180).required(),
  accuracy: number().min(0).required(),
});

export const visitRegionSchema = visitReferenceSchema.shape({ region: regionField.required() });

export const leaveRoomSchema = visitReferenceSchema.shape({ sessionId: idField.required() });

export const joinRoomSchema = leaveRoomSchema.shape({
  hasVideo: boolean().required(),
  isPeerUnresponsive: boolean().default(false),
});
