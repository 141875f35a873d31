// SCAFFOLD
export function DataExportScreen(): null {
  return null;
}
