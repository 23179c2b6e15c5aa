import { Refusal, type RefusalCode } from '@goodcheck/contracts/refusals';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const codeByStatus: Record<number, RefusalCode> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
};

function refusalFor(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const [issue] = error.validation ?? [];
  if (issue) return new Refusal('invalid', issue.message, issue.instancePath.split('/')[1]);
  const status = error.statusCode ?? 500;
  const code = codeByStatus[status];
  if (code) return new Refusal(code);
  return status < 500 ? new Refusal('invalid', error.message) : new Refusal('server_error');
}

/** Answers any error as `{code, message}`, and logs those that are our own fault. */
export function sendRefusal(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalFor(error);
  // A request whose client has hung up can fail for that reason alone.
  const level = request.socket.destroyed ? 'warn' : 'error';
  if (refusal.code === 'server_error') request.log[level]({ err: error }, 'Request failed');
  void reply.status(refusal.status).send(refusal.body);
}
