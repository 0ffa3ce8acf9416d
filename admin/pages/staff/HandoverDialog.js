import { useEffect } from 'react';
import { useHandover } from '../../api/handover';
import { Button, Dialog, ErrorNotice, Notice } from '../../components/ui';
import CountTiles from './CountTiles';

const HandoverDialog = ({ member, onClose }) => {
  const { mutate: runHandover, progress, isSuccess, error } = useHandover(member.id);

  useEffect(() => runHandover(), [runHandover]);

  return (
    <Dialog title={`${member.name} is deactivated`} onClose={onClose}>
      {isSuccess ? (
        <Notice tone="success">The handover is finished.</Notice>
      ) : (
        <>
          <progress
            aria-label="Handover"
            value={progress?.patientCount}
            max={progress ? progress.patientCount + progress.remainingCount : undefined}
          />
          <p className="muted">Handing over patients. If you leave, this finishes by itself.</p>
        </>
      )}
      <CountTiles
        counts={{
          'Care teams updated': progress?.patientCount,
          'Visits handed over': progress?.movedVisitCount,
          'Visits canceled': progress?.closedVisitCount,
        }}
      />
      <ErrorNotice error={error} />
      <div className="actions">
        <Button variant={isSuccess ? 'filled' : 'text'} label="Close" onClick={onClose} />
        {error && <Button label="Retry" onClick={() => runHandover()} />}
      </div>
    </Dialog>
  );
};

export default HandoverDialog;
