import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { NoServiceNotice } from '../../components/NoServiceNotice/NoServiceNotice';
import { formatDate } from '../../domain/format';
import type { IsoDate, Route } from '../../domain/model';
import type { NoServiceText } from '../../domain/serviceStatus';

export interface BoardNoticeProps {
  noService: NoServiceText;
  nextDate: IsoDate | undefined;
  /** The route to open when the stop has no times. */
  route: Route | undefined;
  onChangeDate(date: IsoDate): void;
}

/** Says why the board's date has no departure, and offers the next step. */
export function BoardNotice({
  noService: { title, nextService },
  nextDate,
  route,
  onChangeDate,
}: BoardNoticeProps): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <NoServiceNotice
        title={title}
        message={nextService ?? 'Open the route to add times for this stop.'}
      />
      {nextDate && (
        <Button
          label={`Show ${formatDate(nextDate)}`}
          variant="outline"
          onPress={() => onChangeDate(nextDate)}
        />
      )}
      {!nextService && route && (
        <Button
          label={`Open ${route.name}`}
          variant="outline"
          onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
        />
      )}
    </>
  );
}
