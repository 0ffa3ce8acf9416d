import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { MINUTE_MS } from '../../../functions/domain/time';
import { getDevice } from '../../config/runtime';
import { useLockStore } from '../../store/lockStore';
import { callAction } from '../client';

// Includes the download of up to 30 MB over a mobile connection.
const EXPORT_TIMEOUT_MS = 3 * MINUTE_MS;

/**
 * Downloads the file that `actionName` returns, then opens the share sheet. The callback of
 * `mutate` does not run after an unmount, so closing the screen or signing out cancels sharing.
 */
const useFileExport = actionName => {
  const navigation = useNavigation();
  const options = { gcTime: 0, meta: { skipInvalidation: true } };
  const download = useMutation({
    mutationFn: input => callAction(actionName, input, { timeoutMs: EXPORT_TIMEOUT_MS }),
    ...options,
  });
  const sharing = useMutation({
    mutationFn: file => getDevice().sharing.shareFile(file),
    ...options,
  });
  const exportFile = (input, { onShared } = {}) => {
    sharing.reset();
    download.mutate(input, {
      onSuccess: file => {
        // The share sheet is native, so it would open over the app lock or another screen.
        const { isLocked, isCovered } = useLockStore.getState();
        if (isLocked || isCovered || !navigation.isFocused()) return;
        sharing.mutate(file, { onSuccess: onShared });
      },
    });
  };
  return {
    exportFile,
    file: download.data,
    isPending: download.isPending || sharing.isPending,
    error: download.error ?? sharing.error,
  };
};

export const useProgramExport = () => useFileExport('records.exportProgram');

export const useReportExport = () => useFileExport('records.exportReport');

export const useNoteExport = () => useFileExport('records.exportNote');

export const useRecordExport = () => useFileExport('records.exportRecord');
