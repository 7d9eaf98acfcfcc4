export function joinUri(directoryUri: string, ...names: string[]): string {
  return [directoryUri.replace(/\/$/, ''), ...names.map(encodeURIComponent)].join('/');
}
