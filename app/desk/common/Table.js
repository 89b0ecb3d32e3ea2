/** A table of rows, its children, under these `columns`. */
export default function Table({ children, className = '', columns, label }) {
  return (
    <table aria-label={label} className={`table ${className}`}>
      <thead>
        <tr>
          {columns.map((column, index) => (
            <th key={index} scope="col">
              {column}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>{children}</tbody>
    </table>
  );
}
