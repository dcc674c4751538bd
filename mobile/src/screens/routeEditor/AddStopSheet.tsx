import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { OptionSheet, type SheetOption } from '../../components/OptionSheet/OptionSheet';
import { useServices } from '../../services/ServicesContext';

export type AddStopMethod = 'map' | 'coordinates' | 'search' | 'existing';

const OPTIONS: readonly SheetOption<AddStopMethod>[] = [
  { value: 'map', icon: MapPinned, label: 'Tap the map', description: 'One tap for each stop' },
  {
    value: 'search',
    icon: Search,
    label: 'Search for a place',
    description: 'A street, landmark or town',
  },
  {
    value: 'coordinates',
    icon: Crosshair,
    label: 'Enter coordinates',
    description: 'Type or paste them',
  },
  {
    value: 'existing',
    icon: Signpost,
    label: 'Use an existing stop',
    description: 'Share a stop, or make a loop',
  },
];

export interface AddStopSheetProps {
  hasExistingStops: boolean;
  onSelect(method: AddStopMethod): void;
  onClose(): void;
}

export function AddStopSheet({ hasExistingStops, ...sheetProps }: AddStopSheetProps): ReactElement {
  const { MapView } = useServices();
  const isAvailable: Record<AddStopMethod, boolean> = {
    map: MapView !== null,
    search: true,
    coordinates: true,
    existing: hasExistingStops,
  };
  return (
    <OptionSheet
      {...sheetProps}
      title="Add stop"
      options={OPTIONS.filter(option => isAvailable[option.value])}
    />
  );
}
