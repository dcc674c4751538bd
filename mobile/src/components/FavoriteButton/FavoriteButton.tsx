import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { IconButton } from '../IconButton/IconButton';

export interface FavoriteButtonProps {
  /** The name of the route or stop, for screen readers. */
  name: string;
  isFavorite: boolean;
  onChange(isFavorite: boolean): void;
  variant?: 'plain' | 'surface';
}

export function FavoriteButton({
  name,
  isFavorite,
  onChange,
  variant = 'plain',
}: FavoriteButtonProps): ReactElement {
  return (
    <IconButton
      icon={Star}
      aria-label={isFavorite ? `Remove ${name} from favourites` : `Add ${name} to favourites`}
      variant={variant}
      iconColor={isFavorite ? 'favorite' : undefined}
      isFilled={isFavorite}
      onPress={() => onChange(!isFavorite)}
    />
  );
}
