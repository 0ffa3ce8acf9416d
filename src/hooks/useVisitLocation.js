import { useCallback, useEffect, useState } from 'react';
import { useReportPosition, useReportRegion } from '../api/services/Call.Service';
import { getDevice } from '../config/runtime';

const getStatus = ({ location, hasNoFix, positionReport, regionReport }) => {
  if (positionReport.isPending || regionReport.isPending) return 'locating';
  if (location) return 'known';
  if (positionReport.isError) return 'failed';
  if (positionReport.isSuccess) return 'uncertain';
  return hasNoFix ? 'noFix' : 'locating';
};

/**
 * Tells the server where the patient is, once `permissionStatus` is known. In the statuses
 * 'uncertain' and 'noFix' the patient must call `chooseRegion`.
 */
export const useVisitLocation = (appointmentId, permissionStatus) => {
  const positionReport = useReportPosition();
  const regionReport = useReportRegion();
  const [hasFixFailed, setHasFixFailed] = useState(false);
  const { mutate: reportPosition } = positionReport;
  const { reset: resetRegion } = regionReport;

  const locateDevice = useCallback(async () => {
    const position = await getDevice().location.getPosition();
    setHasFixFailed(!position);
    if (!position) return;
    resetRegion();
    reportPosition({ appointmentId, ...position });
  }, [appointmentId, reportPosition, resetRegion]);

  useEffect(() => {
    if (permissionStatus === 'granted') locateDevice();
  }, [permissionStatus, locateDevice]);

  const location = regionReport.data?.location ?? positionReport.data?.location ?? null;
  const hasNoFix = hasFixFailed || permissionStatus === 'denied';
  return {
    status: getStatus({ location, hasNoFix, positionReport, regionReport }),
    location,
    nearbyRegions: positionReport.data?.nearbyRegions ?? [],
    error: regionReport.error ?? positionReport.error,
    locateDevice,
    chooseRegion: region => regionReport.mutate({ appointmentId, region }),
  };
};
