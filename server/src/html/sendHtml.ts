import type { FastifyReply } from 'fastify';

export function sendHtml(reply: FastifyReply, html: string, securityPolicy: string): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'private, no-store')
    .header('content-security-policy', securityPolicy)
    .send(html);
}
