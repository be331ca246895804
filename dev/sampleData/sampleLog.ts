export function insertSampleLog(_database: unknown, _services: unknown): void {}
