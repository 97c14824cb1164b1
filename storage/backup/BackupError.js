/**
 * A backup that cannot be written or restored. `code` names the cause, and `details` locates it.
 */
export class BackupError extends Error {
  constructor(code, details = {}) {
    super(`Backup rejected: code=${code} details=${JSON.stringify(details)}`);
    this.name = 'BackupError';
    this.code = code;
    this.details = details;
  }
}
