import { normalizeText } from './cell-text';
import type { ImportField } from './import-fields';
import type { AmountBasis } from '../tickets/seat-amounts';

/** A `count` is a whole `number` that does not exceed the season's seat count. */
export type CellKind = 'number' | 'count' | 'date' | 'text';

interface HeaderRule {
  field: ImportField;
  pattern: RegExp;
  /** Restricts the rule to columns that hold mostly this kind of cell. */
  cellKind?: CellKind;
}

const PER_SEAT_PATTERN = /\b(?:ea|each|unit|per(?: (?:seat|ticket|tix))?)\b|\s(?:seat|ticket)$/;
/** Matches the headers of amounts that are customarily quoted per seat. */
const PER_SEAT_NAME_PATTERN = /^(?:face|fv|list|ask|ticket |seat )/;
const TOTAL_PATTERN = /\b(?:total|(?:per |for )?(?:pair|game|both|all)$)/;
const CURRENCY_PATTERN = /\b(?:in )?(?:usd|cad|dollars)\b/;

function createRule(field: ImportField, alternatives: string, cellKind?: CellKind): HeaderRule {
  return { field, pattern: new RegExp(`^(?:${alternatives})$`), cellKind };
}

/** When two columns match one field, the earlier rule wins. */
const HEADER_RULES: readonly HeaderRule[] = [
  createRule('date', '(game|event) ?(date|day)( (and )?time)?( local| utc)?|date of (game|event)'),
  createRule('date', 'date( (and )?time)?|datetime|when|starts at|start date'),
  createRule('date', 'game|event|day|start', 'date'),
  createRule('time', '(game |event |start )?time( [ecmp][sd]?t)?|start|tip ?off|kick ?off'),
  createRule(
    'opponent',
    'opponents?|opp|vs|versus|against|(away|visiting|opposing) team|visitors?',
  ),
  createRule('opponent', 'match ?up|(event|game) (name|title)'),
  createRule('opponent', 'game|event|team', 'text'),
  createRule('gameNumber', '(home )?(game|gm) (no|num|number)|home game'),
  createRule('gameNumber', 'game|gm', 'number'),
  createRule('section', '(section|sect?)( number)?'),
  createRule('section', '(section|sect?) (and )?row( seats?)?'),
  createRule('row', 'row( number)?'),
  createRule('seats', 'seats?( s| nos?| numbers?( s)?| location)?'),
  createRule('seats', '(first|start|low|from) seat|seat (from|start|low)'),
  createRule('lastSeat', '(last|end|high|to) seat|seat (to|thru|end|high)'),
  createRule(
    'quantity',
    '(qty|quantity)( sold)?|(number|num|no)( of)? (seats|tickets|tix|sold)( sold)?',
  ),
  createRule('quantity', 'sold', 'count'),
  createRule('quantity', '(seats?|tickets?) (sold|count|qty|quantity)|tickets|tix', 'number'),
  createRule('seats', 'tickets|tix'),
  createRule('status', '((ticket|sale|order|listing) )?status'),
  createRule('status', 'sold|outcome|disposition|action|plan|use|usage', 'text'),
  createRule('faceValue', 'face( value| price)?|fv'),
  createRule('faceValue', '(my |our |ticket |seat )?cost( basis)?|(purchase|sth) price|i paid'),
  createRule('listPrice', '(list|listed|listing|ask|asking)( price| for| at)?', 'number'),
  createRule('soldPrice', '(sold|sales?|sell|selling|resale) (price|for|at|amount)|price sold'),
  createRule('soldPrice', 'sold|sales?|amount sold|gross( sales?| amount)?|revenue', 'number'),
  createRule('soldPrice', '(ticket )?price|amount'),
  createRule('soldPrice', 'total', 'number'),
  createRule('faceValue', 'ticket price'),
  createRule('fees', '((sell|seller|selling|service|platform|site) )?fees?|commission'),
  createRule('fees', '(fees?|commission) ?(%|rate|percent)', 'text'),
  createRule('payout', '(net |your )?(payout|pay out|proceeds|earnings)( amount)?', 'number'),
  createRule('payout', 'net( amount| sales?| revenue)?|(amount )?received|after fees', 'number'),
  createRule('platform', 'platform|(web)?site|market(place)?|exchange|channel'),
  createRule('platform', '(sold|listed) (on|via|through|where)|where( sold)?|via', 'text'),
  createRule('attended', 'attended|attendance|went|going|attending'),
  createRule('saleDate', '(sale|sold|sell|order|transaction) date|date (sold|of sale)'),
  createRule('saleDate', 'sold( on| at)?', 'date'),
  createRule('payoutReceived', '(payment|payout) (status|received)'),
  createRule('payoutReceived', 'paid( out)?|payment|payout|received', 'text'),
  createRule('recipientName', '(buyer|recipient|customer)( name)?|(sold|given|gave) to|friend'),
  createRule('buyerNote', '(buyer )?notes?|comments?|memo|remarks?'),
];

/** Returns the rules that match `header`, each with its priority; 0 is the highest. */
export function findHeaderRules(header: string): (HeaderRule & { priority: number })[] {
  const name = normalizeText(header.replace('#', ' number '));
  const unqualifiedName = normalizeText(
    name.replace(CURRENCY_PATTERN, '').replace(TOTAL_PATTERN, '').replace(PER_SEAT_PATTERN, ''),
  );
  return HEADER_RULES.flatMap((rule, priority) =>
    rule.pattern.test(name) || rule.pattern.test(unqualifiedName) ? [{ ...rule, priority }] : [],
  );
}

export function guessAmountBasis(header: string): AmountBasis {
  const name = normalizeText(header);
  if (TOTAL_PATTERN.test(name)) return 'total';
  return PER_SEAT_PATTERN.test(name) || PER_SEAT_NAME_PATTERN.test(name) ? 'perSeat' : 'total';
}
