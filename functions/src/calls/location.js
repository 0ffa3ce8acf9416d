import { listLicenseStates } from '../../domain/calls/licensure.js';
import { positionReportSchema, visitRegionSchema } from '../../domain/calls/schema.js';
import { VISIT_SCOPE } from '../visits/parties.js';
import { assertCanJoin, getCallRecord, updateCallRecord } from './callRecord.js';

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
    if (location) updateCallRecord(context, context.record, { deviceLocation: location });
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
    const { record: visit, store } = context;
    const [{ deviceLocation }, therapist] = await Promise.all([
      getCallRecord(context, visit),
      store.get('users', visit.therapistId),
    ]);
    // A self-report can raise a licensure mismatch, but cannot clear one that the device found.
    const hasDeviceMismatch =
      deviceLocation && !listLicenseStates(therapist).includes(deviceLocation.region);
    const location = hasDeviceMismatch ? deviceLocation : { region, source: 'selfReported' };
    updateCallRecord(context, visit, { reportedLocation: location });
    return { location };
  },
};
