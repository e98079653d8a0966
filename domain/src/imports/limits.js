export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_UNZIPPED_BYTES = 50 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_IMPORT_COLUMN_COUNT = 200;
/** Over all grids and sheets of one file, which bounds the size of the response. */
export const MAX_CHART_FILE_CELL_COUNT = 200_000;

export const XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
