import PagedList from './PagedList';

/** `renderCells(item)` returns one `td` for each of `columns`. */
const PagedTable = ({ label, query, columns, renderCells, empty }) => (
  <section className="card table-card">
    <PagedList query={query} empty={empty}>
      <table aria-label={label}>
        <thead>
          <tr>
            {columns.map(column => (
              <th key={column} scope="col">
                {column}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {query.items.map(item => (
            <tr key={item.id}>{renderCells(item)}</tr>
          ))}
        </tbody>
      </table>
    </PagedList>
  </section>
);

export default PagedTable;
