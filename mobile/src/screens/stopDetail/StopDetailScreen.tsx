import { useCallback, useState, type ReactElement } from 'react';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen/DeletedRecordScreen';
import { FavoriteButton } from '../../components/FavoriteButton/FavoriteButton';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { toIsoDate } from '../../domain/dates';
import type { Departure } from '../../domain/departures';
import { formatCount, joinDetails } from '../../domain/format';
import type { IsoDate } from '../../domain/model';
import { getRoutesAtStop } from '../../domain/network';
import { resolveServiceDay } from '../../domain/serviceDays';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useNetwork } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import { useSetFavorite } from '../../hooks/useSetFavorite';
import type { StackScreenProps } from '../../navigation/types';
import { ReminderSheet } from '../reminders/ReminderSheet';
import { DepartureBoard } from './DepartureBoard';

/** A link replaces the parameters of an open Stop Detail, so `stopId` keys all of its state. */
export function StopDetailScreen(props: StackScreenProps<'StopDetail'>): ReactElement {
  return <StopDetail key={props.route.params.stopId} {...props} />;
}

function StopDetail({
  navigation,
  route: { params },
}: StackScreenProps<'StopDetail'>): ReactElement {
  const network = useFocusedValue(useNetwork());
  const now = useFocusedValue(useNow());
  const isCompact = useIsCompact();
  const setFavorite = useSetFavorite();
  const [reminderDeparture, setReminderDeparture] = useState<Departure>();
  const changeDate = useCallback(
    (date: IsoDate | undefined) => navigation.setParams({ date }),
    [navigation],
  );
  const stop = network.stops.get(params.stopId);
  if (!stop) {
    return <DeletedRecordScreen kind="stop" />;
  }

  const today = toIsoDate(now);
  const date = params.date && params.date > today ? params.date : undefined;
  const header = (
    <ScreenHeader
      title={stop.name}
      subtitle={joinDetails(
        !isCompact && formatCount(getRoutesAtStop(network, stop.id).length, 'route'),
        `${resolveServiceDay(date ?? today, network.holidays).dayType} service`,
      )}
      leading="back"
      actions={
        <FavoriteButton
          name={stop.name}
          variant="surface"
          isFavorite={network.favorites.has(stop.id)}
          onChange={isFavorite => setFavorite(stop.id, isFavorite)}
        />
      }
    />
  );
  return (
    <Screen layout="fixed" header={header}>
      <DepartureBoard
        network={network}
        stop={stop}
        now={now}
        date={date}
        onChangeDate={changeDate}
        onRemind={setReminderDeparture}
      />
      {reminderDeparture && (
        <ReminderSheet
          departure={reminderDeparture}
          onClose={() => setReminderDeparture(undefined)}
        />
      )}
    </Screen>
  );
}
