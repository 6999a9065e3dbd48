export type DataFileService = {};

export const deviceDataFiles: DataFileService = {};
