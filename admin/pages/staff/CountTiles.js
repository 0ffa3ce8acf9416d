/** `counts` maps a label to its number, which is undefined while loading. */
const CountTiles = ({ counts }) => (
  <dl className="count-tiles">
    {Object.entries(counts).map(([label, count]) => (
      <div key={label}>
        <dt>{label}</dt>
        <dd>{count ?? '–'}</dd>
      </div>
    ))}
  </dl>
);

export default CountTiles;
