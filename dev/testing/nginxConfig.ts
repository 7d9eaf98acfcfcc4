/** Returns the configuration of one foreground process that writes only below its prefix. */
export function createNginxConfig(serverDirectives: string): string {
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${name};`,
  );
  return `
    daemon off;
    master_process off;
    pid nginx.pid;
    events {}
    http {
      access_log off;
      ${temporaryPaths.join('\n')}
      server {
        ${serverDirectives}
      }
    }`;
}

/** `prefixDirectory` holds `nginx.conf`. */
export function getNginxArguments(prefixDirectory: string): string[] {
  return ['-p', prefixDirectory, '-c', 'nginx.conf', '-e', 'stderr'];
}
