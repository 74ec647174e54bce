/** An expected failure. The UI translates `code` and never shows `message`. */
export class AppError extends Error {
  constructor(code, { status, fields, current, cause } = {}) {
    super(`Operation failed with code "${code}"`, { cause });
    this.name = 'AppError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.current = current;
  }
}

/**
 * A blocker is the error code of the rule that forbids an action, or null when
 * the action is allowed.
 */
export function throwIfBlocked(blocker) {
  if (blocker) {
    throw new AppError(blocker);
  }
}
