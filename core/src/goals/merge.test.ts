import { describe, expect, it } from 'vitest';
import { buildMutation, buildTask, buildTaskCreation } from '../../testing/goalRecords';
import { mergeTaskMutation } from './merge';

const toInstant = (time) => `2027-01-10T${time}:00.000Z`;
const task = buildTask({ title: 'Original', createdAt: toInstant('08:00') });

function buildUpdate(time, fields) {
  return buildMutation({ type: 'update_task', recordId: task.id, fields }, toInstant(time));
}

function buildCreation(time, overrides) {
  return buildTaskCreation({ ...task, createdAt: toInstant(time), ...overrides });
}

function merge(record, mutation, serverTime = '12:00') {
  return mergeTaskMutation(record, mutation, new Date(toInstant(serverTime)));
}

function mergeInOrder(...mutations) {
  return [buildTaskCreation(task), ...mutations].reduce(
    (record, mutation) => merge(record, mutation),
    undefined,
  );
}

describe('mergeTaskMutation', () => {
  it('discards an edit of 09:00 that arrives after one of 10:00', () => {
    const merged = mergeInOrder(
      buildUpdate('10:00', { title: 'Later' }),
      buildUpdate('09:00', { title: 'Earlier' }),
    );

    expect(merged.title).toBe('Later');
  });

  it('keeps a rename and a completion from different devices', () => {
    const merged = mergeInOrder(
      buildUpdate('10:00', { completedAt: toInstant('10:00') }),
      buildUpdate('09:00', { title: 'Renamed' }),
    );

    expect(merged).toMatchObject({ title: 'Renamed', done: true });
  });

  it('keeps the arrival order of edits with equal times', () => {
    const merged = mergeInOrder(
      buildUpdate('09:00', { title: 'First' }),
      buildUpdate('09:00', { title: 'Second' }),
    );

    expect(merged.title).toBe('Second');
  });

  it('does not restore a deleted task on a rename', () => {
    const merged = mergeInOrder(
      buildUpdate('09:00', { deletedAt: toInstant('09:00') }),
      buildUpdate('10:00', { title: 'Renamed' }),
    );

    expect(merged.deletedAt).toBe(toInstant('09:00'));
  });

  it('restores a deleted task on undo', () => {
    const merged = mergeInOrder(
      buildUpdate('09:00', { deletedAt: toInstant('09:00') }),
      buildUpdate('09:01', { deletedAt: null }),
    );

    expect(merged.deletedAt).toBeNull();
  });

  it('clamps a future edit time, so a later edit still wins', () => {
    const record = mergeInOrder(buildUpdate('23:00', { title: 'Future' }));

    expect(merge(record, buildUpdate('12:05', { title: 'Present' }), '12:05').title).toBe(
      'Present',
    );
  });

  it('clamps a future completedAt', () => {
    const merged = mergeInOrder(buildUpdate('23:00', { completedAt: toInstant('23:00') }));

    expect(merged.completedAt).toBe(toInstant('12:00'));
  });

  it('ignores the replay of a clamped mutation', () => {
    const futureEdit = buildUpdate('23:00', { title: 'Future' });
    const record = merge(
      mergeInOrder(futureEdit),
      buildUpdate('12:05', { title: 'Present' }),
      '12:05',
    );

    expect(merge(record, futureEdit, '12:10')).toBe(record);
  });

  it('keeps the edits of a task that a second device creates again', () => {
    const merged = mergeInOrder(buildUpdate('09:00', { title: 'Renamed' }), buildCreation('10:00'));

    expect(merged.title).toBe('Renamed');
  });

  it('replaces a deleted task that is created again', () => {
    const merged = mergeInOrder(
      buildUpdate('09:00', { deletedAt: toInstant('09:00') }),
      buildCreation('10:00', { title: 'Recreated' }),
    );

    expect(merged).toMatchObject({ title: 'Recreated', deletedAt: null });
  });

  it('returns undefined for an update of an unknown task', () => {
    expect(merge(undefined, buildUpdate('09:00', { title: 'Renamed' }))).toBeUndefined();
  });
});
