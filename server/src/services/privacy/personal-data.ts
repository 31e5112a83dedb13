/** What deleting an account does to the rows that name it. */
type Fate =
  /** They go in the transaction that closes the account. */
  | 'deleted'
  /** `erasure.ts` takes them in batches, keeping what signed deals need. */
  | 'erased'
  /** They are the operator's record of a curator's work, and then point to an account with no name. */
  | 'kept';

interface Treatment {
  fate: Fate;
  /** The file of `EXPORTED` that has these rows, or why none does. */
  export: { in: ExportedTable } | { withheld: string };
}

interface Extract {
  /** Unique among one person's rows, or nearly, so that they can be read a few at a time. */
  key: string;
  /** What the rows are sorted by, if not the key. */
  order?: string;
  /**
   * A condition on the table, in which the one-row table `me` has the person's id. Several, which no row meets twice,
   * are read one after another, since an `or` of subqueries would scan the table.
   */
  mine: string | string[];
  /** Secrets, and what is another's. */
  omit?: string[];
}

const OWN = 'user_id = (select id from me)';
const OWNED = 'owner_id = (select id from me)';
const MY_ADDRESSES = `identifier in (select identifier from identities where ${OWN})`;
const MY_COMPANIES = `select company_id from company_members where ${OWN}`;
/** Of a company's records, those for which a member is responsible now. */
const HELD = `(${OWNED} and (company_id is null or company_id in (${MY_COMPANIES})))`;
const MY_LISTINGS = `select id from listings where ${HELD}`;
const MY_DEALS = `select id from deals where ${HELD} or seeker_id = (select id from me)`;
const MY_FEEDS = `select id from feeds where ${HELD}`;
const IN_MY_LISTINGS = `listing_id in (${MY_LISTINGS})`;
const IN_MY_DEALS = `deal_id in (${MY_DEALS})`;
const MY_SHORTLISTS = `select shortlist_id from shortlist_members where ${OWN}`;
const MY_CONVERSATIONS = `select id from conversations where ${HELD} or seeker_id = (select id from me)`;
const IN_MY_CONVERSATIONS = `conversation_id in (${MY_CONVERSATIONS})`;
const IN_MY_THREADS = [IN_MY_CONVERSATIONS, IN_MY_DEALS];

/** What an export holds, by table. It has nothing that its reader could not already see in the app. */
export const EXPORTED = {
  users: { key: 'id', mine: 'id = (select id from me)' },
  identities: { key: 'identifier', mine: OWN },
  curator_grants: { key: 'identifier', mine: MY_ADDRESSES },
  sign_ins: { key: 'id', mine: OWN, omit: ['tokenHash', 'offeredSecret', 'deviceHash'] },
  account_measures: { key: 'seq', mine: OWN, omit: ['curatorId'] },
  companies: { key: 'id', mine: `id in (${MY_COMPANIES})`, omit: ['decidedBy'] },
  company_members: { key: 'company_id', mine: OWN },
  company_invitations: { key: 'id', mine: `(${MY_ADDRESSES} or invited_by = (select id from me))` },
  files: {
    key: 'id',
    mine: `${OWNED} and not exists (select from deal_documents where file_id = files.id and uploaded_as = 'curator')`,
    omit: ['lookHash'],
  },
  listings: { key: 'id', mine: HELD },
  buildings: { key: 'id', mine: HELD },
  listing_revisions: { key: 'listing_id', mine: IN_MY_LISTINGS, omit: ['decidedBy', 'recheckedBy'] },
  price_requests: { key: 'listing_id', mine: IN_MY_LISTINGS, omit: ['decidedBy'] },
  listing_sources: { key: 'listing_id', mine: IN_MY_LISTINGS },
  evidence: { key: 'id', mine: IN_MY_LISTINGS },
  imports: { key: 'id', mine: `${OWNED} and (feed_id is null or feed_id in (${MY_FEEDS}))` },
  import_sources: { key: 'id', mine: OWNED },
  import_runs: { key: 'id', mine: `source_id in (select id from import_sources where ${OWNED})` },
  feeds: { key: 'id', mine: HELD },
  feed_runs: { key: 'id', mine: `feed_id in (${MY_FEEDS})` },
  status_events: { key: 'id', mine: `entity_id in (${MY_LISTINGS} union all ${MY_DEALS})` },
  favourites: { key: 'listing_id', mine: OWN },
  shortlists: { key: 'id', mine: `id in (${MY_SHORTLISTS})` },
  shortlist_members: { key: 'shortlist_id', mine: OWN },
  shortlist_items: { key: 'seq', mine: `shortlist_id in (${MY_SHORTLISTS})` },
  shortlist_notes: { key: 'seq', mine: OWN },
  shortlist_votes: { key: 'listing_id', mine: OWN },
  shortlist_links: { key: 'shortlist_id', mine: OWN, omit: ['key'] },
  shortlist_invitations: { key: 'id', mine: `(${MY_ADDRESSES} or invited_by = (select id from me))` },
  scenarios: { key: 'id', mine: OWN },
  saved_searches: { key: 'id', mine: OWN },
  search_alerts: { key: 'listing_id', mine: OWN },
  deals: { key: 'id', mine: `id in (${MY_DEALS})` },
  conversations: { key: 'id', mine: `id in (${MY_CONVERSATIONS})` },
  conversation_reads: { key: 'conversation_id', mine: `${OWN} and ${IN_MY_CONVERSATIONS}` },
  viewing_hours: { key: 'listing_id', mine: IN_MY_LISTINGS },
  deal_messages: { key: 'id', order: 'seq', mine: IN_MY_THREADS.map((thread) => `${thread} and kind <> 'note'`) },
  deal_reads: { key: 'deal_id', mine: `${OWN} and ${IN_MY_DEALS}` },
  deal_details: { key: 'deal_id', mine: `entered_by = (select id from me) and ${IN_MY_DEALS}` },
  deal_offers: { key: 'id', order: 'seq', mine: IN_MY_DEALS },
  deal_documents: { key: 'id', order: 'seq', mine: IN_MY_DEALS },
  appointments: { key: 'id', order: 'seq', mine: IN_MY_THREADS },
  deal_blocks: { key: 'blocked_id', mine: OWN },
  leases: { key: 'id', mine: `(${HELD} or tenant_id = (select id from me))`, omit: ['offerListingId'] },
  reports: { key: 'id', mine: 'reporter_id = (select id from me)', omit: ['resolution', 'resolvedBy'] },
  notifications: {
    key: 'seq',
    mine: `${OWN} and (deal_id is null or ${IN_MY_DEALS})`,
    omit: ['unsubscribeKey'],
  },
  mutes: { key: 'kind', mine: OWN },
  notification_preferences: { key: 'user_id', mine: OWN },
  push_devices: {
    key: 'sign_in_id',
    mine: `sign_in_id in (select id from sign_ins where ${OWN})`,
    omit: ['token', 'keys'],
  },
} satisfies Record<string, Extract>;

export type ExportedTable = keyof typeof EXPORTED;

const SECRET = { withheld: 'hashes of secrets' };
const CURATORS_WORK: Treatment = { fate: 'kept', export: { withheld: 'a curator’s work on the records of others' } };

/** Every column that names a person. A test holds this against the database's catalogue. */
export const PERSONAL_DATA: Record<`${string}.${string}`, Treatment> = {
  'users.email': { fate: 'erased', export: { in: 'users' } },
  'curator_grants.identifier': { fate: 'deleted', export: { in: 'curator_grants' } },
  'sign_in_codes.identifier': { fate: 'deleted', export: SECRET },
  'company_invitations.identifier': { fate: 'deleted', export: { in: 'company_invitations' } },
  'shortlist_invitations.identifier': { fate: 'deleted', export: { in: 'shortlist_invitations' } },
  // Rows go in this order: those above are found through these, and a sign-in under way holds these.
  'identities.identifier': { fate: 'deleted', export: { in: 'identities' } },
  'identities.user_id': { fate: 'deleted', export: { in: 'identities' } },
  'known_devices.user_id': { fate: 'deleted', export: SECRET },
  'authenticators.user_id': { fate: 'deleted', export: { withheld: 'the key of a second factor' } },
  'account_warnings.user_id': { fate: 'deleted', export: { withheld: 'kept only until they are sent' } },
  'sign_ins.user_id': { fate: 'deleted', export: { in: 'sign_ins' } },
  'idempotency_keys.user_id': { fate: 'deleted', export: { withheld: 'copies of replies, kept for a week' } },
  'account_measures.user_id': { fate: 'deleted', export: { in: 'account_measures' } },
  'account_measures.curator_id': CURATORS_WORK,
  'company_members.user_id': { fate: 'deleted', export: { in: 'company_members' } },
  'company_invitations.invited_by': { fate: 'deleted', export: { in: 'company_invitations' } },
  'companies.decided_by': CURATORS_WORK,
  'files.owner_id': { fate: 'erased', export: { in: 'files' } },
  'listings.owner_id': { fate: 'erased', export: { in: 'listings' } },
  'buildings.owner_id': { fate: 'erased', export: { in: 'buildings' } },
  'listing_revisions.decided_by': CURATORS_WORK,
  'listing_revisions.rechecked_by': CURATORS_WORK,
  'price_requests.decided_by': CURATORS_WORK,
  'review_claims.curator_id': { ...CURATORS_WORK, fate: 'deleted' },
  'status_events.by_user_id': { fate: 'erased', export: { in: 'status_events' } },
  'imports.owner_id': { fate: 'deleted', export: { in: 'imports' } },
  'feeds.owner_id': { fate: 'deleted', export: { in: 'feeds' } },
  'import_sources.owner_id': { fate: 'deleted', export: { in: 'import_sources' } },
  'favourites.user_id': { fate: 'deleted', export: { in: 'favourites' } },
  'shortlist_members.user_id': { fate: 'deleted', export: { in: 'shortlist_members' } },
  'shortlist_notes.user_id': { fate: 'deleted', export: { in: 'shortlist_notes' } },
  'shortlist_votes.user_id': { fate: 'deleted', export: { in: 'shortlist_votes' } },
  'shortlist_links.user_id': { fate: 'deleted', export: { in: 'shortlist_links' } },
  // These go with the inviter's membership.
  'shortlist_invitations.invited_by': { fate: 'erased', export: { in: 'shortlist_invitations' } },
  'scenarios.user_id': { fate: 'deleted', export: { in: 'scenarios' } },
  'saved_searches.user_id': { fate: 'deleted', export: { in: 'saved_searches' } },
  'search_alerts.user_id': { fate: 'deleted', export: { in: 'search_alerts' } },
  'deals.seeker_id': { fate: 'erased', export: { in: 'deals' } },
  'deals.owner_id': { fate: 'erased', export: { in: 'deals' } },
  'deals.curator_id': CURATORS_WORK,
  'conversations.seeker_id': { fate: 'erased', export: { in: 'conversations' } },
  'conversations.owner_id': { fate: 'erased', export: { in: 'conversations' } },
  'conversation_reads.user_id': { fate: 'deleted', export: { in: 'conversation_reads' } },
  'deal_messages.author_id': { fate: 'erased', export: { in: 'deal_messages' } },
  'deal_reads.user_id': { fate: 'deleted', export: { in: 'deal_reads' } },
  'deal_details.entered_by': { fate: 'erased', export: { in: 'deal_details' } },
  'deal_offers.proposed_by': { fate: 'erased', export: { in: 'deal_offers' } },
  'deal_documents.uploaded_by': { fate: 'erased', export: { in: 'deal_documents' } },
  'appointments.proposed_by': { fate: 'erased', export: { in: 'appointments' } },
  'deal_blocks.user_id': { fate: 'deleted', export: { in: 'deal_blocks' } },
  'deal_blocks.blocked_id': { fate: 'deleted', export: { withheld: 'another’s private choice' } },
  'leases.owner_id': { fate: 'erased', export: { in: 'leases' } },
  'leases.tenant_id': { fate: 'erased', export: { in: 'leases' } },
  'reports.reporter_id': { fate: 'deleted', export: { in: 'reports' } },
  'reports.subject_user_id': { fate: 'erased', export: { withheld: 'it would expose who complained' } },
  'reports.resolved_by': CURATORS_WORK,
  'notifications.user_id': { fate: 'deleted', export: { in: 'notifications' } },
  'mutes.user_id': { fate: 'deleted', export: { in: 'mutes' } },
  'notification_preferences.user_id': { fate: 'deleted', export: { in: 'notification_preferences' } },
};

export function extractOf(table: ExportedTable): Extract {
  return EXPORTED[table];
}
