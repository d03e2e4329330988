// What may be told of an error. Its message may quote what someone typed, so that is left behind.
import { Refusal } from '@core/api/errors';

export interface ErrorFacts {
  type: string;
  code?: string;
  /** Only the lines that point into the app's own bundles. */
  stack: string;
}

const MAX_CAUSES = 3;

const TYPE = /^(\w*(Error|Exception|Failure)|Refusal|Unreachable|Invariant Violation)$/;
const NATIVE_MODULE_CODE = /^E(RR)?_[A-Z_]+$/;
const REACT_CODE = /^Minified React error #\d+/;

/** Any other frame may be named after the page's address, which can hold a token or an invite. */
const OWN_FRAMES = [
  /\/_expo\/static\/js\/web\/[\w.-]+\.js:\d+:\d+\)?$/,
  /\b(main\.jsbundle|index\.android\.bundle):\d+:\d+\)?$/,
  // As Metro serves it in development.
  /\.bundle\/*[?&]platform=\S+:\d+:\d+\)?$/,
];

function codeOf(error: Error) {
  if (error instanceof Refusal) return error.problem.code;
  const code = 'code' in error && typeof error.code === 'string' ? error.code : '';
  return (NATIVE_MODULE_CODE.exec(code) ?? REACT_CODE.exec(error.message))?.[0];
}

function ownStack({ stack, message }: Error) {
  const lines = (stack ?? '').replace(`: ${message}`, '').split('\n');
  return lines.filter((line) => OWN_FRAMES.some((frame) => frame.test(line))).join('\n');
}

/** The error, then its causes. */
export function errorFacts(thrown: unknown, causesLeft = MAX_CAUSES): ErrorFacts[] {
  if (!(thrown instanceof Error)) return [{ type: `Thrown ${typeof thrown}`, stack: '' }];
  const type = TYPE.test(thrown.name) ? thrown.name : 'Error';
  const causes = thrown.cause && causesLeft > 0 ? errorFacts(thrown.cause, causesLeft - 1) : [];
  return [{ type, code: codeOf(thrown), stack: ownStack(thrown) }, ...causes];
}
