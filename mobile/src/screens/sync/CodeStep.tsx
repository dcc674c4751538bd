import { useEffect, useState, type ReactElement } from 'react';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPTS } from '../../api/auth';
import { hasErrorCode } from '../../api/request';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { FieldError } from '../../components/FieldError/FieldError';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { Text } from '../../components/Text/Text';
import { MILLISECONDS_PER_MINUTE } from '../../domain/departures';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTasks } from '../../hooks/useAppTasks';
import { useServices } from '../../services/ServicesContext';
import type { VerifiedSession } from '../../tasks/sync/planAccountChange';
import { CodeInput } from './CodeInput';
import { useRequest } from './useRequest';

/** An address gets few codes an hour, and each new one cancels the one in transit. */
const RESEND_COOLDOWN_MILLISECONDS = 30_000;
const RESENT_TITLE = 'New code sent';

export interface CodeStepProps {
  email: string;
  onBack(): void;
  onVerified(session: VerifiedSession): Promise<void>;
}

/** The server answers alike for a wrong, an expired and an exhausted code, so the app infers which. */
function describeRefusal(ageMilliseconds: number, attemptCount: number): string {
  if (ageMilliseconds >= CODE_LIFETIME_MINUTES * MILLISECONDS_PER_MINUTE) {
    return 'That code has expired. Send a new one.';
  }
  return attemptCount >= MAX_CODE_ATTEMPTS
    ? 'Too many wrong tries for that code. Send a new one.'
    : 'That code isn’t right. Check the latest email and try again.';
}

export function CodeStep({ email, onBack, onVerified }: CodeStepProps): ReactElement {
  const { clock } = useServices();
  const { syncTask } = useAppTasks();
  const { isRunning, failure, runRequest } = useRequest();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const [sentCode, setSentCode] = useState(() => ({
    sentAt: clock.getNow().getTime(),
    attemptCount: 0,
  }));
  const [resendState, setResendState] = useState<'ready' | 'sending' | 'sent'>('ready');
  useAnnouncement(resendState === 'sent' ? RESENT_TITLE : undefined);

  useEffect(() => {
    if (resendState !== 'sent') {
      return undefined;
    }
    const timer = setTimeout(() => setResendState('ready'), RESEND_COOLDOWN_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [resendState]);

  async function verifyCode(typedCode: string): Promise<void> {
    try {
      await onVerified(await syncTask.verifyCode(email, typedCode));
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_code')) {
        throw error;
      }
      const attemptCount = sentCode.attemptCount + 1;
      setSentCode({ ...sentCode, attemptCount });
      setCodeError(describeRefusal(clock.getNow().getTime() - sentCode.sentAt, attemptCount));
      setCode('');
    }
  }

  async function resendCode(): Promise<void> {
    setResendState('sending');
    try {
      await syncTask.requestCode(email);
    } catch (error) {
      setResendState('ready');
      throw error;
    }
    setSentCode({ sentAt: clock.getNow().getTime(), attemptCount: 0 });
    setCode('');
    setCodeError(undefined);
    setResendState('sent');
  }

  function changeCode(newCode: string): void {
    setCode(newCode);
    setCodeError(undefined);
    if (newCode.length === CODE_LENGTH && newCode !== code) {
      void runRequest(() => verifyCode(newCode));
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Check your email" leading="back" onLeadingPress={onBack} />}
      footer={
        <Button
          label="Sign in"
          isDisabled={code.length < CODE_LENGTH}
          isLoading={isRunning && resendState !== 'sending'}
          onPress={() => runRequest(() => verifyCode(code))}
        />
      }
    >
      {failure && <Banner variant="danger" {...failure} />}
      <Card>
        <CodeInput value={code} isInvalid={codeError !== undefined} onChange={changeCode} />
        {codeError && <FieldError message={codeError} />}
        <Text color="textSecondary">
          Enter the code that we sent to <Text variant="bodyStrong">{email}</Text>. It works for{' '}
          {CODE_LIFETIME_MINUTES} minutes.
        </Text>
      </Card>
      {resendState === 'sent' ? (
        <Banner
          title={RESENT_TITLE}
          message="Earlier codes no longer work. If nothing arrives, check your spam folder."
        />
      ) : (
        <Button
          label="Send a new code"
          variant="plain"
          isLoading={resendState === 'sending'}
          onPress={() => runRequest(resendCode)}
        />
      )}
    </Screen>
  );
}
