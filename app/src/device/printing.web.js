import { createPortal } from 'react-dom';
import './printSheet.css';

export const print = () => window.print();

const Block = ({ facts, quotation, title }) => (
  <section>
    <h2>{title}</h2>
    {facts ? (
      <table>
        <tbody>
          {facts.map(([label, value]) => (
            <tr key={label}>
              <th scope="row">{label}</th>
              <td>{value}</td>
            </tr>
          ))}
        </tbody>
      </table>
    ) : (
      <p>{quotation}</p>
    )}
  </section>
);

/** While it is rendered, the browser prints this document in place of the app. */
export const PrintSheet = ({ blocks, heading, lines }) =>
  createPortal(
    <article className="print-sheet">
      <h1>{heading}</h1>
      {lines.map((line) => (
        <p key={line}>{line}</p>
      ))}
      {blocks.map((block) => (
        <Block key={block.title} {...block} />
      ))}
    </article>,
    document.body,
  );
