import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import StarOff from 'lucide-react-native/icons/star-off';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner/Banner';
import type { ImportPreview } from '../../domain/exportFile/importPreview';
import { formatCount, formatNameList } from '../../domain/format';

export interface ImportWarningsProps {
  preview: ImportPreview;
  /** A route from Recently deleted is expected to be older than the current one. */
  isRestore: boolean;
}

function formatNames(records: readonly { name: string }[]): string {
  return formatNameList(records.map(record => record.name));
}

/** What Replace would do that the user may not expect. */
export function ImportWarnings({ preview, isRestore }: ImportWarningsProps): ReactElement {
  const { routes, affectedRoutes, lostFavoriteStops } = preview;
  const olderRoutes = routes.filter(({ isOlder }) => isOlder).map(({ route }) => route);
  return (
    <>
      {olderRoutes.length > 0 && !isRestore && (
        <Banner
          variant="warning"
          icon={History}
          title="This file is older than your version"
          message={`Replacing undoes later changes to ${formatNames(olderRoutes)}.`}
        />
      )}
      {lostFavoriteStops.length > 0 && (
        <Banner
          variant="warning"
          icon={StarOff}
          title={`Replacing deletes ${formatCount(lostFavoriteStops.length, 'favourite stop')}`}
          message={`No route would stop at ${formatNames(lostFavoriteStops)} any more.`}
        />
      )}
      {affectedRoutes.length > 0 && (
        <Banner
          variant="warning"
          icon={MapPin}
          title={`Replacing also affects ${formatCount(affectedRoutes.length, 'other route')}`}
          message={`A shared stop changes on ${formatNames(affectedRoutes)} too.`}
        />
      )}
    </>
  );
}
