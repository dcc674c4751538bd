import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAppTasks } from '../../hooks/useAppTasks';
import { useToast } from '../../hooks/useToast';
import type { StackScreenProps } from '../../navigation/types';
import type { LocalDataChoice, VerifiedSession } from '../../tasks/sync/planAccountChange';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { LocalDataStep } from './LocalDataStep';
import { useSyncState } from './useSyncState';

type Step =
  | { name: 'email' }
  | { name: 'code' }
  | { name: 'localData'; session: VerifiedSession; previousEmail: string };

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { syncTask } = useAppTasks();
  const toast = useToast();
  const { account, session: sessionState } = useSyncState();
  const [step, setStep] = useState<Step>({ name: 'email' });
  const [email, setEmail] = useState(sessionState === 'expired' ? (account?.email ?? '') : '');
  const unusedSession = useRef<VerifiedSession | undefined>(undefined);
  const isMounted = useRef(false);

  const showEmailStep = (): void => setStep({ name: 'email' });
  useAndroidBack(step.name === 'code', showEmailStep);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      if (unusedSession.current) {
        syncTask.discardSession(unusedSession.current);
      }
    };
  }, [syncTask]);

  async function signIn(session: VerifiedSession, choice: LocalDataChoice): Promise<void> {
    unusedSession.current = undefined;
    await syncTask.signIn(session, choice);
    toast.show({ message: 'Signed in. Cloud sync is on' });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function handleVerified(session: VerifiedSession): Promise<void> {
    if (!isMounted.current) {
      syncTask.discardSession(session);
    } else if (account && syncTask.needsLocalDataChoice(session)) {
      unusedSession.current = session;
      setStep({ name: 'localData', session, previousEmail: account.email });
    } else {
      await signIn(session, 'merge');
    }
  }

  switch (step.name) {
    case 'email':
      return (
        <EmailStep
          initialEmail={email}
          onCodeSent={sentEmail => {
            setEmail(sentEmail);
            setStep({ name: 'code' });
          }}
        />
      );
    case 'code':
      return <CodeStep email={email} onBack={showEmailStep} onVerified={handleVerified} />;
    case 'localData':
      return (
        <LocalDataStep
          email={email}
          previousEmail={step.previousEmail}
          onChoose={choice => signIn(step.session, choice)}
        />
      );
  }
}
