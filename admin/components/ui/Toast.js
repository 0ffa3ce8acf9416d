import { useEffect } from 'react';
import { dismissToast, useNoticeStore } from '../../../src/store/noticeStore';

const DURATION_MS = 5000;

const Toast = () => {
  const toast = useNoticeStore(state => state.toast);

  useEffect(() => {
    const timer = toast && setTimeout(dismissToast, DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return <div role="status">{toast && <p className="toast">{toast.text}</p>}</div>;
};

export default Toast;
