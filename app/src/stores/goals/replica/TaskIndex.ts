import type { Task } from '@keel/core';
import { sumBy } from 'es-toolkit/math/sumBy';

const NO_TASKS: readonly Task[] = [];

interface Group {
  taskById: Map<string, Task>;
  /** Built on the first read, so that loading sorts nothing. Replaced, never mutated. */
  sortedTasks?: readonly Task[];
}

/** Groups tasks by a key. A group's sorted array keeps its identity until the group changes. */
export class TaskIndex {
  private readonly groups = new Map<string, Group>();

  constructor(
    /** Returns null for a task that the index excludes. */
    private readonly getKey: (task: Task) => string | null,
    /** Must be a total order. */
    private readonly compareTasks: (first: Task, second: Task) => number,
  ) {}

  get taskCount(): number {
    return sumBy([...this.groups.values()], ({ taskById }) => taskById.size);
  }

  getKeys(): string[] {
    return [...this.groups.keys()];
  }

  getTasks(key: string): readonly Task[] {
    const group = this.groups.get(key);
    if (!group) return NO_TASKS;
    group.sortedTasks ??= [...group.taskById.values()].sort(this.compareTasks);
    return group.sortedTasks;
  }

  add(task: Task): void {
    const key = this.getKey(task);
    if (key === null) return;
    const group: Group = this.groups.get(key) ?? { taskById: new Map() };
    this.groups.set(key, group);
    group.taskById.set(task.id, task);
    group.sortedTasks &&= group.sortedTasks.toSpliced(
      this.findIndex(group.sortedTasks, task),
      0,
      task,
    );
  }

  remove(task: Task): void {
    const key = this.getKey(task);
    const group = key === null ? undefined : this.groups.get(key);
    if (key === null || !group) return;
    group.taskById.delete(task.id);
    group.sortedTasks &&= group.sortedTasks.toSpliced(this.findIndex(group.sortedTasks, task), 1);
    if (group.taskById.size === 0) this.groups.delete(key);
  }

  /** Binary search for the index of the first of `sortedTasks` that is not before `task`. */
  private findIndex(sortedTasks: readonly Task[], task: Task): number {
    let low = 0;
    let high = sortedTasks.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.compareTasks(sortedTasks[middle] as Task, task) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
