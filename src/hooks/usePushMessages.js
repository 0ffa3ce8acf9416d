import { useEffect } from 'react';
import { registerPush } from '../api/pushRegistration';
import { invalidateAllQueries } from '../api/queryClient';
import { getPushGateway } from '../config/runtime';
import { showToast } from '../store/noticeStore';

const handlePush = ({ text }) => {
  invalidateAllQueries();
  showToast(text);
};

export const usePushMessages = user => {
  useEffect(() => {
    registerPush(user.id);
    return getPushGateway()?.onMessage(handlePush);
  }, [user.id]);
};
