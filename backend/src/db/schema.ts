import type { Kysely } from 'kysely';

/** One row. Every writer locks it first, so `seq` rises in commit order. */
interface InstallationTable {
  secret: string;
  epoch: string;
  seq: number;
}

/** Earlier runs of the server, and how far each got. A cursor beyond that predates a restore. */
interface EpochTable {
  id: string;
  last_seq: number;
}

/** Everything that `/sync` carries: the JSON as sent, beside the columns that decide who gets it. */
export interface RecordTable {
  kind: string;
  id: string;
  org_id: string;
  lane: number;
  seq: number;
  /** The task of an event or media item; the layer of an object. */
  parent_id: string | null;
  /** The worker who gets this task, event or media item. */
  audience: string | null;
  /** 1 once deleted; for a task, once done or cancelled. */
  ended: number;
  bytes: number;
  /** JSON that never leaves the server. */
  meta: string | null;
  body: string;
}

interface AccountTable {
  user_id: string;
  email_key: string | null;
  password_hash: string | null;
  /** Tokens of an earlier generation are ended. */
  generation: number;
  last_sync_at: string | null;
}

interface EndedTokenTable {
  id: string;
}

interface LinkTable {
  user_id: string;
  code_hash: string;
  expires_at: number;
  spent_at: number | null;
  device_id: string | null;
  token_id: string | null;
}

/** The answer that each outbox item got, replayed on a resend. */
interface ReceiptTable {
  user_id: string;
  item_id: string;
  status: number;
  body: string;
}

interface PingTable {
  user_id: string;
  at: number;
  lat: number;
  lng: number;
}

export interface Tables {
  installation: InstallationTable;
  epochs: EpochTable;
  records: RecordTable;
  accounts: AccountTable;
  ended_tokens: EndedTokenTable;
  links: LinkTable;
  receipts: ReceiptTable;
  pings: PingTable;
}

export type Db = Kysely<Tables>;
