import type {ReactElement, ReactNode} from 'react';

export interface Column<Row> {
  title: string;
  render: (row: Row) => ReactNode;
}

/** In a narrow window each row becomes a card, with the titles beside its cells. */
export function Table<Row extends {id: string}>({
  columns,
  rows,
}: {
  columns: Column<Row>[];
  rows: Row[];
}): ReactElement {
  return (
    <table className="table">
      <thead>
        <tr>
          {columns.map(({title}) => (
            <th key={title} scope="col">
              {title}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map(row => (
          <tr key={row.id}>
            {columns.map(({title, render}) => (
              <td key={title} data-title={title}>
                <div>{render(row)}</div>
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
