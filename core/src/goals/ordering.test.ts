import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compareByPosition, getAppendPosition, getReorderedPositions } from './ordering';

describe('getReorderedPositions', () => {
  it('changes only the moved task when an integer is free', () => {
    const tasks = [
      { id: 'a', position: 0 },
      { id: 'b', position: 10 },
      { id: 'c', position: 20 },
    ];

    expect(getReorderedPositions(tasks, 'c', 1)).toEqual([{ id: 'c', position: 5 }]);
  });

  it('produces the requested order from any positions, equal ones included', () => {
    const positionsArbitrary = fc.array(fc.integer({ min: -2, max: 4 }), { minLength: 1 });

    fc.assert(
      fc.property(positionsArbitrary, fc.nat(), fc.nat(), (positions, from, to) => {
        const tasks = positions
          .map((position, id) => ({ id: `${id}`, position }))
          .sort(compareByPosition);
        const { id: taskId } = tasks[from % tasks.length];
        const toIndex = to % tasks.length;
        const otherIds = tasks.map(({ id }) => id).filter((id) => id !== taskId);

        const changes = getReorderedPositions(tasks, taskId, toIndex);

        const movedTasks = tasks.map((task) => changes.find(({ id }) => id === task.id) ?? task);
        const sortedIds = movedTasks.sort(compareByPosition).map(({ id }) => id);
        expect(sortedIds).toEqual(otherIds.toSpliced(toIndex, 0, taskId));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('getAppendPosition', () => {
  it('follows the last task when the clock is behind it', () => {
    expect(getAppendPosition({ id: 'a', position: 5_000 }, new Date(100))).toBe(6_024);
  });
});
