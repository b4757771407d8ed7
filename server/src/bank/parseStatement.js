import { SaxesParser } from 'saxes';
import { OperatorError } from '../errors.js';

const MAX_NESTING_DEPTH = 40;

const MESSAGE_PATHS = [
  '/Document/BkToCstmrStmt',
  '/Document/BkToCstmrDbtCdtNtfctn',
];

// For each element that becomes a record: the paths below it and their property
// names. Where two paths give one property, camt versions differ.
const RECORD_FIELDS = {
  Ntry: {
    '/Amt': 'amount',
    '/CdtDbtInd': 'direction',
    '/RvslInd': 'reversalIndicator',
    '/Sts': 'status',
    '/Sts/Cd': 'status',
    '/Sts/Prtry': 'status',
    '/BookgDt/Dt': 'bookingDate',
    '/BookgDt/DtTm': 'bookingDate',
    '/BkTxCd/Domn/Fmly/SubFmlyCd': 'transactionCode',
    '/AddtlNtryInf': 'description',
  },
  NtryDtls: {
    '/Btch/PmtInfId': 'paymentInformationId',
    '/Btch/MsgId': 'messageId',
  },
  TxDtls: {
    '/Refs/EndToEndId': 'endToEndId',
    '/Refs/PmtInfId': 'paymentInformationId',
    '/Refs/MsgId': 'messageId',
    '/Amt': 'amount',
    '/AmtDtls/TxAmt/Amt': 'amount',
    '/RltdPties/Dbtr/Nm': 'debtorName',
    '/RltdPties/Dbtr/Pty/Nm': 'debtorName',
    '/RltdPties/Cdtr/Nm': 'creditorName',
    '/RltdPties/Cdtr/Pty/Nm': 'creditorName',
    '/RmtInf/Ustrd': 'description',
    '/RtrInf/Rsn/Cd': 'returnReason',
    '/RtrInf/Rsn/Prtry': 'returnReason',
  },
};

const RECORD_NAMES_BY_PARENT = new Map([
  ['Stmt', 'Ntry'],
  ['Ntfctn', 'Ntry'],
  ['Ntry', 'NtryDtls'],
  ['NtryDtls', 'TxDtls'],
]);

function findEntryProblem({ amount = '', direction = '' }) {
  if (!/^(\d{1,12}(\.\d*)?|\.\d+)$/.test(amount)) {
    return `Amt "${amount}" of this Ntry is not an amount like 12.50`;
  }
  return ['CRDT', 'DBIT'].includes(direction)
    ? null
    : `CdtDbtInd "${direction}" of this Ntry is neither CRDT nor DBIT`;
}

function createParser(entries) {
  const parser = new SaxesParser();
  const stack = [{ path: '', fields: {}, record: { children: entries } }];
  let isStatement = false;
  let text = '';

  function openElement(tag) {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    const { name: parentName, path, fields, record } = stack.at(-1);
    if (stack.length > MAX_NESTING_DEPTH) {
      parser.fail(`elements are nested deeper than ${MAX_NESTING_DEPTH}`);
    }
    if (name === RECORD_NAMES_BY_PARENT.get(parentName)) {
      const child = {};
      record.children ??= [];
      record.children.push(child);
      stack.push({
        name,
        path: '',
        fields: RECORD_FIELDS[name],
        record: child,
      });
    } else {
      stack.push({ name, path: `${path}/${name}`, fields, record });
    }
    isStatement ||= MESSAGE_PATHS.includes(stack.at(-1).path);
    text = '';
  }

  function closeElement({ attributes }) {
    const { name, path, fields, record } = stack.pop();
    if (fields[path] && text.trim()) {
      // A substring would keep its whole chunk of the file in memory.
      record[fields[path]] ??= structuredClone(text.trim());
    }
    if (fields[path] && attributes.Ccy) {
      record.currency = attributes.Ccy;
    }
    if (name === 'Ntry' && findEntryProblem(record)) {
      parser.fail(findEntryProblem(record));
    }
    if (stack.length === 1 && !isStatement) {
      parser.fail('this is neither a camt.053 nor a camt.054 document');
    }
    text = '';
  }

  parser.on('opentag', openElement);
  parser.on('closetag', closeElement);
  parser.on('text', chunk => (text += chunk));
  parser.on('cdata', chunk => (text += chunk));
  parser.on('doctype', () => parser.fail('a DOCTYPE is not allowed'));
  parser.on('error', ({ message }) => {
    const cause = message.replace(/^\d+:\d+: /, '');
    throw new OperatorError(
      `Invalid camt XML in line ${parser.line}: ${cause}`,
    );
  });
  return parser;
}

/**
 * Reads camt.053 or camt.054 of any version from an iterable of text chunks.
 * Returns one booking for each NtryDtls, and for each Ntry without one. A booking
 * has the properties in RECORD_FIELDS of both, and its TxDtls as `transactions`.
 */
export async function parseStatement(chunks) {
  const entries = [];
  const parser = createParser(entries);
  for await (const chunk of chunks) {
    parser.write(chunk);
  }
  parser.close();
  return entries.flatMap(({ children: detailGroups = [{}], ...entry }) =>
    detailGroups.map(({ children: transactions = [], ...batchIds }) => ({
      ...entry,
      ...batchIds,
      transactions,
    })),
  );
}
