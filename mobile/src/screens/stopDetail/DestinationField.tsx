import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Icon } from '../../components/Icon/Icon';
import { IconButton } from '../../components/IconButton/IconButton';
import { ListRow } from '../../components/ListRow/ListRow';
import type { Stop } from '../../domain/model';
import { DestinationSheet } from './DestinationSheet';

export interface DestinationFieldProps {
  origin: Stop;
  destination: Stop | undefined;
  onChange(stopId: string | undefined): void;
}

/** "Where to?", or the chosen destination with the button that clears it. */
export function DestinationField({
  origin,
  destination,
  onChange,
}: DestinationFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={destination ? `To ${destination.name}` : 'Where to?'}
        titleColor="accentText"
        leading={<Icon icon={Navigation} color="accentText" size={18} isFilled={!!destination} />}
        hasChevron={!destination}
        action={
          destination && (
            <IconButton
              icon={X}
              variant="plain"
              aria-label="Clear destination"
              onPress={() => onChange(undefined)}
            />
          )
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DestinationSheet
          origin={origin}
          onSelect={stopId => {
            setIsSheetOpen(false);
            onChange(stopId);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
