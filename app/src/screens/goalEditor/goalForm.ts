import { zodResolver } from '@hookform/resolvers/zod';
import { goalReasonSchema, goalSchema, goalTitleSchema, type Goal } from '@keel/core';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { toSingleLine } from '../../formatting/singleLine';
import { useToday } from '../../stores/goals/clock';

const goalFormSchema = goalSchema.pick({ targetDate: true }).extend({
  title: z.string().transform(toSingleLine).pipe(goalTitleSchema),
  reason: goalReasonSchema,
});

export type GoalFormValues = z.output<typeof goalFormSchema>;

/** A target date in the past is refused, unless `goal` already has it. */
export function useGoalForm(goal?: Goal): UseFormReturn<GoalFormValues> {
  const today = useToday();
  const schema = goalFormSchema.refine(
    ({ targetDate }) =>
      targetDate === null || targetDate >= today || targetDate === goal?.targetDate,
    { path: ['targetDate'], message: 'Pick today or a later date.' },
  );
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      title: goal?.title ?? '',
      reason: goal?.reason ?? '',
      targetDate: goal?.targetDate ?? null,
    },
  });
}
