import Icon from '../../components/Icon.jsx';

/** A section card. rows are [label, value]; a row without a value is left out. */
export default function DetailCard({ icon, title, rows, children }) {
  return (
    <section className="detail-card">
      <h3>
        <Icon path={icon} />
        {title}
      </h3>
      <div>
        {rows && (
          <dl>
            {rows
              .filter(([, value]) => value)
              .map(([label, value]) => (
                <div key={label} className="detail-row">
                  <dt>{label}</dt>
                  <dd>{value}</dd>
                </div>
              ))}
          </dl>
        )}
        {children}
      </div>
    </section>
  );
}
