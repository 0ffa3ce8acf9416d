import { positionReportSchema, visitRegionSchema } from '../../domain/calls/schema.js';
import { VISIT_SCOPE } from '../visits/parties.js';
import { assertCanJoin, updateCallRecord } from './callRecord.js';

/** Converts coordinates to a state. The coordinates are never stored. */
export const reportPosition = {
  roles: ['patient'],
  scope: VISIT_SCOPE,
  audit: { verb: 'update', recordType: 'room' },
  schema: positionReportSchema,
  run: async (context, position) => {
    assertCanJoin(context);
    // Imported on demand, so that other actions do not load the state outlines.
    const { findRegion } = await import('./findRegion.js');
    const { region, nearbyRegions } = findRegion(position);
    const location = region && { region, source: 'device' };
    updateCallRecord(context, context.record, { reportedLocation: location });
    return { location, nearbyRegions };
  },
};

export const reportRegion = {
  roles: ['patient'],
  scope: VISIT_SCOPE,
  audit: { verb: 'update', recordType: 'room' },
  schema: visitRegionSchema,
  run: async (context, { region }) => {
    assertCanJoin(context);
    const location = { region, source: 'selfReported' };
    updateCallRecord(context, context.record, { reportedLocation: location });
    return { location };
  },
};
