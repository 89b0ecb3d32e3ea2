import {
  BinaryOperationNode,
  ColumnNode,
  ColumnUpdateNode,
  DefaultInsertValueNode,
  InsertQueryNode,
  OperationNodeTransformer,
  OperatorNode,
  PrimitiveValueListNode,
  ReferenceNode,
  UpdateQueryNode,
  ValueListNode,
  ValueNode,
  ValuesNode,
} from 'kysely';
import { DETERMINISTIC, ENCRYPTED, NUMBERS } from './columns.js';

const AS_LIST = { '!=': 'not in', '<>': 'not in', '=': 'in' };

const columnName = (node) =>
  ReferenceNode.is(node)
    ? columnName(node.column)
    : ColumnNode.is(node) && node.column.name;

const tableName = (node) => (node.node ?? node).table.identifier.name;

/** Makes a comparison with a deterministic column fit a value in either form. */
class LookupTransformer extends OperationNodeTransformer {
  #plugin;

  constructor(plugin) {
    super();
    this.#plugin = plugin;
  }

  transformBinaryOperation(node, queryId) {
    const { leftOperand, operator, rightOperand } = node;
    const column = columnName(leftOperand);
    const values =
      DETERMINISTIC.has(column) &&
      (PrimitiveValueListNode.is(rightOperand)
        ? rightOperand.values
        : operator.operator in AS_LIST &&
          ValueNode.is(rightOperand) && [rightOperand.value]);
    if (!values) return super.transformBinaryOperation(node, queryId);
    return BinaryOperationNode.create(
      leftOperand,
      OperatorNode.create(AS_LIST[operator.operator] ?? operator.operator),
      PrimitiveValueListNode.create(
        values.flatMap((value) => [value, this.#plugin.encrypt(column, value)]),
      ),
    );
  }
}

/**
 * Encrypts what a query writes to the columns in columns.js, and decrypts what
 * any query reads. It follows the CamelCasePlugin, so it sees a query's SQL names.
 */
export default class EncryptionPlugin {
  #lookups = new LookupTransformer(this);
  /** False once this process knows that no plain value of an earlier release is left. */
  hasBacklog = true;

  constructor(cipher) {
    this.cipher = cipher;
  }

  encrypt(column, value) {
    const deterministic = DETERMINISTIC.has(column);
    return value == null
      ? value
      : this.cipher.encrypt(value, { deterministic });
  }

  transformQuery({ node, queryId }) {
    const query = this.#lookups.transformNode(node, queryId);
    if (InsertQueryNode.is(query)) return this.#insert(query);
    if (!UpdateQueryNode.is(query)) return query;
    return this.#withUpdates(ENCRYPTED[tableName(query.table)], query);
  }

  async transformResult({ result }) {
    for (const name of Object.keys(result.rows[0] ?? {})) {
      const isNumber = NUMBERS.has(name);
      for (const row of result.rows) {
        const stored = row[name];
        const value = this.cipher.decrypt(stored);
        if (isNumber && value !== null) row[name] = Number(value);
        else if (value !== stored) row[name] = value;
      }
    }
    return result;
  }

  #insert(query) {
    const encrypted = ENCRYPTED[tableName(query.into)];
    if (!encrypted || !query.values || !ValuesNode.is(query.values))
      return query;
    const columns = query.columns.map(columnName);
    const rows = query.values.values.map((row) =>
      ValueListNode.create(
        row.values.map((value, place) =>
          this.#written(
            encrypted,
            columns[place],
            ValueListNode.is(row) ? value : ValueNode.create(value),
          ),
        ),
      ),
    );
    return {
      ...query,
      onConflict: this.#withUpdates(encrypted, query.onConflict),
      values: ValuesNode.create(rows),
    };
  }

  #withUpdates(encrypted, node) {
    if (!encrypted || !node?.updates) return node;
    const updates = node.updates.map(({ column, value }) =>
      ColumnUpdateNode.create(
        column,
        this.#written(encrypted, columnName(column), value),
      ),
    );
    return { ...node, updates };
  }

  #written(encrypted, column, node) {
    const isKept = DefaultInsertValueNode.is(node) || ReferenceNode.is(node);
    if (isKept || !encrypted.includes(column)) return node;
    if (ValueNode.is(node))
      return ValueNode.create(this.encrypt(column, node.value));
    throw new Error(`${column} is encrypted, so it takes a value and not SQL.`);
  }
}

/** The plugin of a database that `connect` opened, or of a transaction on one. */
export const encryptionOf = (db) =>
  db.getExecutor().plugins.find((plugin) => plugin instanceof EncryptionPlugin);
