import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';

export function UnlockButton({ onPress }: { onPress(): void }): ReactElement {
  return <Button label="Unlock with Premium" icon={Sparkles} onPress={onPress} />;
}
