import { CsvError, parse } from 'csv-parse/sync';
import { fold } from '../../src/shared/wording/fold';

export type Row<Column extends string> = Record<Column, string> & { line: number };

const tidy = (cell: string) =>
  cell
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
const columnName = (cell: string) => tidy(cell).toUpperCase().replace(/[ -]/g, '_');

const linesOf = (text: string) => text.split(/\r\n|\r|\n/);

/** The heading is the first line with two of the columns, since a title may stand above it. */
export function findHeading(text: string, columns: readonly string[]) {
  for (const [start, line] of linesOf(text).entries()) {
    const names = line
      .replace(/"/g, '')
      .split(/[,;\t|]/)
      .map(columnName);
    const missing = columns.filter((column) => !names.includes(column));
    if (missing.length < columns.length - 1) return { start, line, missing };
  }
}

export function refuse<Column extends string>(
  row: Row<Column>,
  column: Column,
  wanted: string,
): never {
  throw new Error(`line ${row.line} has "${row[column]}" for ${column}, where ${wanted} is needed`);
}

/** With no space. A blank is allowed. */
export function postalCodeOf<Column extends string>(row: Row<Column>, column: Column): string {
  const code = fold(row[column]).toUpperCase();
  if (!/^([A-Z]\d[A-Z]\d[A-Z]\d)?$/.test(code)) refuse(row, column, 'a postal code');
  return code;
}

/** Reads the named columns of a CSV file, also as a spreadsheet saves it again. */
export function readTable<Column extends string>(
  text: string,
  columns: readonly Column[],
  title: string,
): Row<Column>[] {
  const lines = linesOf(text);
  const { start = 0, line: header = '', missing = columns } = findHeading(text, columns) ?? {};
  if (missing.length) throw new Error(`it is not ${title} (no column ${missing.join(', ')})`);

  try {
    return parse<Row<Column>, Record<string, string>>(lines.join('\n'), {
      from_line: start + 1,
      delimiter: /[,;\t|]/.exec(header)?.[0],
      columns: (names: string[]) => names.map(columnName),
      trim: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      on_record: (record, { lines: line }) =>
        ({
          ...Object.fromEntries(columns.map((column) => [column, tidy(record[column] ?? '')])),
          line,
        }) as Row<Column>,
    });
  } catch (error) {
    const isLastLine =
      error instanceof CsvError && !lines.slice(Number(error.lines)).join('').trim();
    if (!isLastLine) throw error;
    throw new Error(`it is cut short in line ${error.lines}. Download it again`);
  }
}
