import { CsvError, parse } from 'csv-parse/sync';

export type Row<Column extends string> = Record<Column, string> & { line: number };

const tidy = (cell: string) => cell.normalize('NFC').replace(/\s+/g, ' ').trim();
const columnName = (cell: string) => tidy(cell).toUpperCase().replace(/[ -]/g, '_');

/** Reads the named columns of a CSV file, also as a spreadsheet saves it again. */
export function readTable<Column extends string>(
  text: string,
  columns: readonly Column[],
): Row<Column>[] {
  const lines = text.split(/\r\n|\r|\n/);
  const lacks = (line: string) => {
    const names = line
      .replace(/"/g, '')
      .split(/[,;\t|]/)
      .map(columnName);
    return columns.filter((column) => !names.includes(column));
  };
  const start = lines.findIndex((line) => lacks(line).length < columns.length - 1);
  const header = lines[start] ?? '';
  const missing = lacks(header);
  if (missing.length) {
    throw new Error(
      `it is not the ministry's list of facilities (no column ${missing.join(', ')})`,
    );
  }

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
