import { contextNoteSchema, taskSchema, taskTitleSchema, type Task } from '@keel/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { toSingleLine } from '../../../formatting/singleLine';

const taskFormSchema = taskSchema
  .pick({ goalId: true, dueDate: true, dueTime: true, recurrence: true })
  .extend({
    title: z.string().transform(toSingleLine).pipe(taskTitleSchema),
    contextNote: contextNoteSchema.nullable().transform((note) => note || null),
  });

export type TaskFormValues = z.output<typeof taskFormSchema>;

export function getTaskFormValues(task: Partial<Task>): TaskFormValues {
  return {
    title: task.title ?? '',
    goalId: task.goalId ?? null,
    dueDate: task.dueDate ?? null,
    dueTime: task.dueTime ?? null,
    contextNote: task.contextNote ?? null,
    recurrence: task.recurrence ?? null,
  };
}

export function useTaskForm(defaultValues: TaskFormValues): UseFormReturn<TaskFormValues> {
  return useForm({ resolver: zodResolver(taskFormSchema), defaultValues });
}
