export * from './dailyCompletions';
export * from './forecast';
export * from './progressSeries';
export * from './weeklyReview';
