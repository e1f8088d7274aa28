import { TokenParser, TokenType, Tokenizer } from '@streamparser/json';
import { IMPORT_BYTES, IMPORT_LIMITS, IMPORT_LIMIT_TEXT, Refusal } from '../../../../domain';
import { demand } from '../edits/context';

/** A number that a double would round, such as a 19-digit meter id, stays the text that the file has. */
class ExactTokenizer extends Tokenizer {
  protected override parseNumber(text: string): number {
    const value = Number(text);
    const rounded = Math.abs(value) > Number.MAX_SAFE_INTEGER && (!/[.e]/i.test(text) || !isFinite(value));
    return rounded ? (text as unknown as number) : value;
  }
}

const NESTING: Partial<Record<TokenType, number>> = {
  [TokenType.LEFT_BRACE]: 1,
  [TokenType.LEFT_BRACKET]: 1,
  [TokenType.RIGHT_BRACE]: -1,
  [TokenType.RIGHT_BRACKET]: -1,
};
const MEMBERS = ['type', 'crs', 'id', 'geometry', 'properties'];
const NOT_JSON = 'The file is not GeoJSON: it is not complete, valid JSON.';
const NOT_UTF8 = 'The file is not UTF-8 text. Save it as GeoJSON with the UTF-8 encoding.';

function orRefuse<Result>(message: () => string, step: () => Result): Result {
  try {
    return step();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('invalid', message());
  }
}

/**
 * Yields the entries of a JSON document's `features` as its bytes arrive, holding few at a time.
 * Its other GeoJSON members are put in `members`.
 */
export async function* streamFeatures(
  chunks: AsyncIterable<Uint8Array>,
  members: Record<string, unknown>,
): AsyncGenerator<unknown[]> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const tokenizer = new ExactTokenizer();
  const parser = new TokenParser({
    paths: ['$.features.*', ...MEMBERS.map((name) => `$.${name}`)],
    keepStack: false,
  });
  const features: unknown[] = [];
  let [depth, bytes, bytesAtFeature, count] = [0, 0, 0, 0];
  const notJson = () =>
    `${NOT_JSON} ${count > 0 ? `The fault comes after feature no. ${count}: look` : 'Look'} for NaN, a comment, a stray comma or a missing end.`;

  parser.onValue = ({ key, value, stack }) => {
    if (stack.length === 1) members[String(key)] = value;
    else {
      features.push(value);
      count += 1;
    }
  };
  tokenizer.onToken = (token) => {
    depth += NESTING[token.token] ?? 0;
    if (depth > IMPORT_LIMITS.nesting)
      demand(false, `The file is not GeoJSON: it nests more than ${IMPORT_LIMITS.nesting} levels deep.`);
    parser.write(token);
  };

  for await (const chunk of chunks) {
    bytes += chunk.length;
    if (bytes > IMPORT_BYTES) throw new Refusal('too_large', IMPORT_LIMIT_TEXT);
    const text = orRefuse(
      () => NOT_UTF8,
      () => decoder.decode(chunk, { stream: true }),
    );
    orRefuse(notJson, () => tokenizer.write(text));
    if (features.length > 0) bytesAtFeature = bytes;
    demand(
      bytes - bytesAtFeature <= IMPORT_LIMITS.featureMegabytes * 1024 * 1024,
      `The file is not GeoJSON, or one of its features is over ${IMPORT_LIMITS.featureMegabytes} MB. Simplify the shapes.`,
    );
    yield features.splice(0);
  }
  demand(bytes > 0, 'The file is empty.');
  orRefuse(notJson, () => tokenizer.end());
  demand(parser.isEnded, notJson());
}
