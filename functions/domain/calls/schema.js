import { boolean, number } from 'yup';
import { idField } from '../fields.js';
import { regionField } from '../regions.js';
import { visitIdSchema } from '../visits/schema.js';

export const positionReportSchema = visitIdSchema.shape({
  latitude: number().min(-90).max(90).required(),
  longitude: number().min(-180).max(180).required(),
  accuracy: number().min(0).required(),
});

export const visitRegionSchema = visitIdSchema.shape({ region: regionField.required() });

export const roomSessionSchema = visitIdSchema.shape({ sessionId: idField.required() });

export const joinRoomSchema = roomSessionSchema.shape({
  hasVideo: boolean().required(),
  isPeerUnresponsive: boolean().default(false),
});
