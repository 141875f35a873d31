/** "1 task", "2 tasks", "5,000 tasks". `noun` is singular and has a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? noun : `${noun}s`}`;
}
