import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from '../IconButton/IconButton';

export interface BackButtonProps {
  /** `close` is for screens that slide up from the bottom. */
  variant?: 'back' | 'close';
  /** Defaults to going back in the stack. */
  onPress?(): void;
}

export function BackButton({ variant = 'back', onPress }: BackButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={variant === 'back' ? ArrowLeft : X}
      aria-label={variant === 'back' ? 'Back' : 'Close'}
      onPress={onPress ?? navigation.goBack}
    />
  );
}
