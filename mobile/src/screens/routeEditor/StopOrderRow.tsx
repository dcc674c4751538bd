import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { ListRow } from '../../components/ListRow/ListRow';
import { Stepper } from '../../components/Stepper/Stepper';

export interface StopOrderRowProps {
  /** The names of the route's other visits, in order. */
  otherStopNames: readonly string[];
  stopIndex: number;
  onChange(stopIndex: number): void;
}

/** Sets a visit's index without a drag, which is slow across a long route. */
export function StopOrderRow({
  otherStopNames,
  stopIndex,
  onChange,
}: StopOrderRowProps): ReactElement {
  return (
    <ListGroup>
      <ListRow
        title="Stop number"
        subtitle={stopIndex === 0 ? 'First stop' : `After ${otherStopNames[stopIndex - 1]}`}
        control={
          <Stepper
            aria-label="stop number"
            value={stopIndex + 1}
            min={1}
            max={otherStopNames.length + 1}
            onChange={stopNumber => onChange(stopNumber - 1)}
          />
        }
      />
    </ListGroup>
  );
}
