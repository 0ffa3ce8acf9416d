import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../../functions/domain/accounts/codes';
import { MINUTE_MS } from '../../../functions/domain/time';
import { useNow } from '../../hooks/useNow';
import { showToast } from '../../store/noticeStore';
import { Button, ErrorNotice, Stack, Text } from '../ui';
import CodeField from './CodeField';

const REJECTED_CODE_REASONS = ['codeWrong', 'codeExpired', 'tooManyCodeAttempts'];

/** Mount it once the `request` mutation has sent a code. `onSubmit(code)` awaits `verification`. */
const CodeEntry = ({ message, request, verification, onSubmit }) => {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(() => Date.now());
  const elapsedMinutes = Math.floor(Math.max(useNow() - sentAt, 0) / MINUTE_MS);
  const remainingMinutes = CODE_LIFETIME_MINUTES - elapsedMinutes;

  // After a network failure the digits stay, so that Continue retries them.
  const submitCode = digits =>
    onSubmit(digits).catch(error => REJECTED_CODE_REASONS.includes(error.reason) && setCode(''));

  const handleChange = digits => {
    if (verification.isPending || digits === code) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) submitCode(digits);
  };

  const resendCode = () =>
    request.mutate(request.variables, {
      onSuccess: () => {
        setCode('');
        setSentAt(Date.now());
        verification.reset();
        showToast(t('code.resent'));
      },
    });

  return (
    <Stack>
      <Text>{message}</Text>
      <CodeField value={code} onChangeText={handleChange} />
      <Text variant="small" isMuted>
        {remainingMinutes > 0
          ? t('code.expiresIn', { count: remainingMinutes })
          : t('code.expired')}
      </Text>
      <ErrorNotice error={verification.error} />
      <Button
        label={t('common.continue')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => submitCode(code)}
      />
      <ErrorNotice error={request.error} />
      <Button
        variant="tinted"
        label={t('code.resend')}
        isLoading={request.isPending}
        onPress={resendCode}
      />
    </Stack>
  );
};

export default CodeEntry;
