export async function insertSamplePrograms(_database: unknown, _services: unknown): Promise<void> {}
