import { useIsOnline } from '../../store/connectivityStore';
import { Button, ErrorNotice, Stack } from '../ui';

/** `fileExport` is the result of a Record.Service hook. Other props go to the Button. */
const ExportButton = ({ fileExport, ...props }) => {
  const isOnline = useIsOnline();
  return (
    <Stack gap="sm">
      <ErrorNotice error={fileExport.error} />
      <Button
        variant="outlined"
        isLoading={fileExport.isPending}
        isDisabled={!isOnline}
        {...props}
      />
    </Stack>
  );
};

export default ExportButton;
