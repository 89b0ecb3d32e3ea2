/** `facts` are `[label, value]` pairs. */
export const Facts = ({ facts }) => (
  <dl className="facts">
    {facts.map(([label, value]) => (
      <div key={label}>
        <dt>{label}</dt>
        <dd>{value}</dd>
      </div>
    ))}
  </dl>
);

/** A titled part of a page. `actions` stand beside the title. */
export default function Section({ actions, children, level = 3, title }) {
  const Heading = `h${level}`;
  return (
    <section className="section">
      <header>
        <Heading>{title}</Heading>
        {actions}
      </header>
      {children}
    </section>
  );
}
