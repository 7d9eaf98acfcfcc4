export const OFFLINE_SCHEMA: string[] = [];
