import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useState, type ReactElement } from 'react';
import { emailSchema } from '../../api/auth';
import { hasErrorCode } from '../../api/request';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { ListRow } from '../../components/ListRow/ListRow';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { Text } from '../../components/Text/Text';
import { TextField } from '../../components/TextField/TextField';
import { useAppTasks } from '../../hooks/useAppTasks';
import { useRequest } from './useRequest';

const INVALID_EMAIL_MESSAGE = 'Enter an address like name@example.com.';

export interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const navigation = useNavigation();
  const { syncTask } = useAppTasks();
  const { isRunning, failure, runRequest } = useRequest();
  const [text, setText] = useState(initialEmail);
  const [isInvalid, setIsInvalid] = useState(false);

  async function sendCode(): Promise<void> {
    const email = emailSchema.safeParse(text).data;
    if (!email) {
      setIsInvalid(true);
      return;
    }
    try {
      await syncTask.requestCode(email);
      onCodeSent(email);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_email')) {
        throw error;
      }
      setIsInvalid(true);
    }
  }

  const submitEmail = (): Promise<void> => runRequest(sendCode);

  return (
    <Screen
      header={<ScreenHeader title="Sign in" subtitle="for cloud sync" leading="close" />}
      footer={<Button label="Send code" isLoading={isRunning} onPress={submitEmail} />}
    >
      {failure && <Banner variant="danger" {...failure} />}
      <Card>
        <TextField
          label="Email"
          value={text}
          error={isInvalid ? INVALID_EMAIL_MESSAGE : undefined}
          placeholder="name@example.com"
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          submitBehavior="submit"
          onChangeText={newText => {
            setText(newText);
            setIsInvalid(false);
          }}
          onSubmitEditing={submitEmail}
        />
        <Text color="textSecondary">
          We’ll email you a six-digit code. There’s no password, and your first sign-in creates your
          account.
        </Text>
      </Card>
      <SectionLabel>How sync works</SectionLabel>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={TabletSmartphone} />}
          title="Phone and tablet agree"
          description="The routes on this device stay here, and join your account."
        />
        <ListRow
          leading={<IconTile icon={CloudOff} />}
          title="Still works offline"
          description="Changes catch up when you reconnect."
        />
        <ListRow
          leading={<IconTile icon={ShieldCheck} />}
          title="Privacy"
          description="See what the server stores."
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
    </Screen>
  );
}
