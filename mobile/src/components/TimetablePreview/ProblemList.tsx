import type { ReactElement } from 'react';
import { formatCount } from '../../domain/format';
import {
  formatProblem,
  type NamedCell,
  type TimetableProblem,
} from '../../domain/timetableCsv/timetable';
import { Banner } from '../Banner/Banner';
import { ListGroup } from '../ListGroup/ListGroup';
import { ListRow } from '../ListRow/ListRow';

const MAX_LISTED_CELL_COUNT = 5;

type CellProblem = TimetableProblem & { cell: NamedCell };

interface ProblemListProps {
  problems: readonly TimetableProblem[];
  onSelect(problem: CellProblem): void;
}

function isCellProblem(problem: TimetableProblem): problem is CellProblem {
  return problem.cell !== undefined;
}

export function ProblemList({ problems, onSelect }: ProblemListProps): ReactElement {
  const cellProblems = problems.filter(isCellProblem);
  const sheetProblem = problems.find(problem => !problem.cell);
  const isTruncated = cellProblems.length > MAX_LISTED_CELL_COUNT;
  return (
    <>
      {sheetProblem && (
        <Banner variant="danger" title="Check this timetable" message={sheetProblem.message} />
      )}
      {cellProblems.length > 0 && (
        <>
          <Banner
            variant="danger"
            title={`${formatCount(cellProblems.length, 'cell')} to fix`}
            message={`${isTruncated ? `These are the first ${MAX_LISTED_CELL_COUNT}. ` : ''}Tap a cell to correct it.`}
          />
          <ListGroup>
            {cellProblems.slice(0, MAX_LISTED_CELL_COUNT).map((problem, index) => (
              <ListRow
                key={index}
                aria-label={formatProblem(problem)}
                title={problem.cell.name}
                titleColor="danger"
                description={problem.message}
                hasChevron
                onPress={() => onSelect(problem)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
