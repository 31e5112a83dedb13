import { api } from '#shared/api';
import type { Endpoint } from '#shared/http/endpoint';
import { sha256 } from '../../src/utils/hash.ts';
import { CENTRE, UNIT } from '../actors/buildings.ts';
import { AGENCY } from '../actors/companies.ts';
import { COMPANY } from '../actors/contracts.ts';
import { samplePdf } from '../actors/deals.ts';
import { zip } from '../import-files.ts';
import { OFFICE } from '../person.ts';
import { SCENARIO, SPREADSHEET, type World } from './world.ts';

export const ROLES = ['guest', 'stranger', 'seeker', 'owner', 'curator'] as const;
export type Role = (typeof ROLES)[number];

export interface ValidRequest {
  params?: object;
  query?: object;
  body?: object;
  file?: { name: string; bytes: Buffer };
  headers?: Record<string, string>;
}

/** The status that each of `ROLES` gets, in order, for a request that is right for at least one. `ok` is any 2xx. */
type Case = [statuses: string, request?: (world: World) => ValidRequest];
type Cases = { [Feature in keyof typeof api]: Record<keyof (typeof api)[Feature], Case> };

const ANYONE = 'ok ok ok ok ok';
const SIGNED_IN = '401 ok ok ok ok';
const CURATOR = '401 403 403 403 ok';
const SEEKERS_OWN = '401 404 ok 404 404';
const OWNERS_OWN = '401 404 404 ok 404';
/** `company-access.spec.ts` asks as the invited person. */
const INVITEES_OWN = '401 404 404 404 404';
const OWNER_AND_CURATOR = '401 404 404 ok ok';
/** On a published listing, whose existence is no secret. */
const OWNER_IN_PUBLIC = '401 403 403 ok 403';
const PARTIES = '401 404 ok ok ok';
const SIDES = '401 404 ok ok 403';
/** A conversation that nobody has reported. */
const IN_PRIVATE = '401 404 ok ok 404';
const OWNER_IN_DEAL = '401 404 403 ok 403';
const SEEKER_IN_DEAL = '401 404 ok 403 403';
const NOT_THE_PROPOSER = '401 404 403 ok ok';

const REASON = { reason: 'Достаточно длинная причина' };

type Records = { [Name in keyof World as World[Name] extends { id: string } ? Name : never]: unknown };

const on =
  (name: keyof Records, rest: ValidRequest = {}) =>
  (world: World): ValidRequest => {
    const ids = Object.entries(world[name]).filter(([key]) => /^(id|appointmentId|offerId|documentId)$/.test(key));
    return { params: Object.fromEntries(ids), ...rest };
  };
const given = (request: ValidRequest) => (): ValidRequest => request;
const meeting = (world: World) => on('deal', { body: world.meeting })(world);
const evidence = ({ published, evidence }: World) => ({ params: { id: published.id, evidenceId: evidence.id } });
const favourite = ({ published }: World) => ({ params: { listingId: published.id } });
const inShortlist =
  (names: (keyof World['shortlist'])[], body?: object) =>
  ({ shortlist }: World) => ({ params: Object.fromEntries(names.map((name) => [name, shortlist[name]])), body });
const decision = (body: object) => (world: World) =>
  on('inReview', { body: { revision: world.inReview.revision, ...body } })(world);
const onSeeker = (rest?: ValidRequest) => (world: World) => ({ params: { id: world.people.seeker.id }, ...rest });
const onMember = (rest?: ValidRequest) => (world: World) => ({
  params: { id: world.company.id, userId: world.team.colleague.id },
  ...rest,
});
const verdict = (body?: object) => (world: World) => on('company', { body: { ...world.company, ...body } })(world);

// prettier-ignore
/** Written from the product's rules, not from the endpoints' `access`. An endpoint without a row fails the build and the test. */
const CASES: Cases = {
  accounts: {
    requestCode: [ANYONE, given({ body: { email: 'somebody@example.com' } })],
    verifyCode:  ['ok 400 400 400 400', ({ code }) => ({ body: code })],
    confirm:     ['401 400 ok 400 400', ({ proofs }) => ({ body: proofs.own })],
    setWayIn:    ['401 400 ok 400 400', ({ proofs }) => ({ body: proofs.added })],
    // On loopback nobody owes a second factor. `second-factor.spec.ts` turns it on.
    offerAuthenticator: ['401 403 403 403 403'],
    passSecondFactor:   [SIGNED_IN, given({ body: { code: '123456' } })],
    signOut:     [SIGNED_IN],
    me:          [SIGNED_IN],
    changeMe:    [SIGNED_IN, given({ body: { name: 'Анна' } })],
    signIns:     [SIGNED_IN],
    endSignIn:   [SEEKERS_OWN, on('signIn')],
  },
  files: {
    uploadPhoto: [SIGNED_IN, ({ photo }) => ({ file: { name: 'photo.jpg', bytes: photo } })],
    photo:       ['404 404 404 ok 404', ({ privatePhoto }) => ({ params: { id: privatePhoto } })],
  },
  listings: {
    create:   [SIGNED_IN, given({ body: OFFICE })],
    get:      ['404 404 404 ok ok', on('inReview')],
    change:   [OWNER_IN_PUBLIC, on('published', { body: { price: 9_500_000 } })],
    delete:   [OWNERS_OWN, on('draft')],
    submit:   [OWNERS_OWN, on('draft')],
    withdraw: ['401 404 404 ok 403', on('inReview')],
    archive:  ['401 403 403 ok ok', on('published', { body: REASON })],
    relist:   ['401 404 404 ok 403', on('archived')],
    approve:  [CURATOR, decision({ checks: ['photos'] })],
    return:   [CURATOR, decision({ remark: 'Wrong area', fieldRemarks: { areaM2: 'По выписке 80' } })],
    timeline: [OWNER_AND_CURATOR, on('published')],
  },
  buildings: {
    create:   [SIGNED_IN, given({ body: CENTRE })],
    get:      [ANYONE, on('building', { query: { areaTo: 500 } })],
    change:   [OWNER_IN_PUBLIC, on('building', { body: { yearBuilt: 2009 } })],
    delete:   [OWNERS_OWN, on('newBuilding')],
    withdraw: [OWNER_IN_PUBLIC, on('building')],
    approve:  [CURATOR, on('building', { body: { revision: 2 } })],
    return:   [CURATOR, on('building', { body: { revision: 2, remark: 'Wrong name of it' } })],
    addUnit:  [OWNER_IN_PUBLIC, on('building', { body: { ...UNIT, unit: '202' } })],
    mine:     [SIGNED_IN],
    waiting:  [CURATOR],
  },
  favourites: { list: [SIGNED_IN], ids: [SIGNED_IN], add: [SIGNED_IN, favourite], remove: [SIGNED_IN, favourite] },
  site: { health: [ANYONE], config: [ANYONE] },
  live: { events: [SIGNED_IN] },
  search: {
    list:        [ANYONE, given({ query: { lat: 55.7, lon: 37.6 } })],
    facets:      [ANYONE, given({ query: { lat: 55.7, lon: 37.6 } })],
    map:         [ANYONE, given({ query: { bbox: '37,55,38,56', zoom: 10 } })],
    suggestions: [ANYONE, given({ query: { q: 'Мос' } })],
    interpretation: [ANYONE, given({ query: { q: 'сниму светлый оффис в Москве от 50 до 200 м2 с парковкой до 400 тыс' } })],
    card:        [ANYONE, on('published')],
  },
  city: {
    surroundings: ['404 404 404 ok ok', on('inReview')],
    tile:         [ANYONE, given({ params: { z: 14, x: 9571, y: 4764 } })],
  },
  places: {
    suggest:  [SIGNED_IN, given({ query: { q: 'Казань' } })],
    confirm:  [SIGNED_IN, ({ suggestion }) => ({ body: { ref: suggestion?.ref } })],
    town:     [SIGNED_IN, given({ query: { name: 'Казань' } })],
    describe: [SIGNED_IN, given({ query: { lat: 55.7, lon: 37.6 } })],
  },
  contracts: {
    draft:        [PARTIES, on('deal')],
    file:         [CURATOR, on('deal', { body: {} })],
    status:       [PARTIES, on('deal')],
    enterDetails: [SIDES, on('deal', { body: COMPANY })],
  },
  deals: {
    start:              ['401 ok ok 403 ok', ({ published }) => ({ body: { listingId: published.id } })],
    mine:               [SIGNED_IN],
    curated:            [CURATOR],
    agenda:             [CURATOR],
    get:                [PARTIES, on('deal')],
    timeline:           [PARTIES, on('deal')],
    accept:             [OWNER_IN_DEAL, on('request')],
    decline:            [OWNER_IN_DEAL, on('request', { body: REASON })],
    cancel:             [PARTIES, on('request', { body: REASON })],
    advance:            [CURATOR, on('request', { body: { to: 'curator_assigned' } })],
    takeOver:           [CURATOR, on('colleagues')],
    block:              [SIDES, on('request')],
    unblock:            [SIDES, on('request')],
    report:             [SIDES, on('deal', { body: { reason: 'abuse' } })],
    calendar:           [PARTIES, on('confirmed')],
    dossier:            [PARTIES, on('request')],
    messages:           [PARTIES, on('deal')],
    sendMessage:        [PARTIES, on('deal', { body: { text: 'Добрый день' } })],
    addNote:            [CURATOR, on('deal', { body: { text: 'Позвонить' } })],
    markRead:           [PARTIES, on('deal', { body: {} })],
    appointments:       [PARTIES, on('deal')],
    proposeAppointment: [PARTIES, meeting],
    acceptAppointment:  [NOT_THE_PROPOSER, on('signing')],
    declineAppointment: [NOT_THE_PROPOSER, on('signing')],
    confirmAppointment: [CURATOR, on('agreed', { body: { note: 'Документы на руках' } })],
    viewings:           [PARTIES, on('deal')],
    proposeViewing:     [PARTIES, meeting],
    acceptViewing:      [NOT_THE_PROPOSER, on('viewing')],
    declineViewing:     [NOT_THE_PROPOSER, on('viewing')],
    offers:             [PARTIES, on('deal')],
    makeOffer:          [SIDES, on('deal', { body: { price: 9_400_000 } })],
    acceptOffer:        [OWNER_IN_DEAL, on('offer')],
    declineOffer:       [OWNER_IN_DEAL, on('offer')],
    withdrawOffer:      [SEEKER_IN_DEAL, on('offer')],
    documents:          [PARTIES, on('deal')],
    uploadDocument:     [PARTIES, on('deal', { file: samplePdf() })],
    document:           [PARTIES, on('document')],
    acceptDocument:     [CURATOR, on('document')],
    returnDocument:     [CURATOR, on('document', { body: REASON })],
  },
  conversations: {
    ask:            ['401 ok ok 403 ok', on('published', { body: { text: 'Есть ли вытяжка?', fact: 'extraction' } })],
    list:           [SIGNED_IN],
    get:            [IN_PRIVATE, on('conversation')],
    messages:       [IN_PRIVATE, on('conversation')],
    sendMessage:    [IN_PRIVATE, on('conversation', { body: { text: 'Да', answers: { extraction: true } } })],
    markRead:       [IN_PRIVATE, on('conversation', { body: {} })],
    block:          [IN_PRIVATE, on('conversation')],
    unblock:        [IN_PRIVATE, on('conversation')],
    report:         [IN_PRIVATE, on('conversation', { body: { reason: 'abuse' } })],
    proposeViewing: [IN_PRIVATE, (world) => on('conversation', { body: world.meeting })(world)],
    acceptViewing:  ['401 404 403 ok 404', on('askedViewing')],
    declineViewing: ['401 404 403 ok 404', on('askedViewing')],
  },
  viewings: {
    hours:          [ANYONE, on('published')],
    setHours:       [OWNER_IN_PUBLIC, on('published', { body: { hours: [{ weekday: 1, from: '10:00', to: '18:00' }] } })],
    book:           ['401 ok ok 403 ok', (world) => on('published', { body: { startsAt: world.freeSlot } })(world)],
    agenda:         [SIGNED_IN, ({ meeting }) => ({ query: { to: meeting.startsAt } })],
    clashes:        [SIGNED_IN, ({ meeting }) => ({ query: { startsAt: meeting.startsAt, lat: 55.7, lon: 37.6 } })],
    agendaCalendar: [SIGNED_IN],
    calendar:       [IN_PRIVATE, on('booked')],
  },
  investment: {
    list:     [SIGNED_IN],
    save:     [SIGNED_IN, ({ published }) => ({ body: { ...SCENARIO, listingId: published.id } })],
    get:      [SEEKERS_OWN, on('scenario')],
    change:   [SEEKERS_OWN, on('scenario', { body: { years: 5 } })],
    delete:   [SEEKERS_OWN, on('scenario')],
    workbook: [ANYONE, given({ body: SCENARIO })],
    market:   [ANYONE, on('published')],
  },
  imports: {
    upload:     [SIGNED_IN, given({ file: { name: 'listings.csv', bytes: SPREADSHEET } })],
    latest:     [SIGNED_IN],
    change:     [OWNERS_OWN, on('preview', { body: { city: 'Москва', columns: { '0:0': 'type' } } })],
    addArchive: [OWNERS_OWN, (world) => on('preview', { file: { name: 'photos.zip', bytes: zip({ '1.jpg': world.photo }) } })(world)],
    rows:       [OWNERS_OWN, on('preview')],
    missing:    [OWNERS_OWN, on('preview')],
    start:      [OWNERS_OWN, on('preview')],
    submit:     ['401 404 404 409 404', on('preview')],
    stop:       [OWNERS_OWN, on('preview')],
    thumbnail:  [OWNERS_OWN, ({ preview, photo }) => ({ params: { id: preview.id, key: sha256(photo) } })],
    sources:    [SIGNED_IN],
    runs:       [OWNERS_OWN, on('source')],
  },
  feeds: {
    list:       [SIGNED_IN],
    connect:    [SIGNED_IN, ({ feed }) => ({ body: { url: `${feed.url}?second` } })],
    get:        [OWNERS_OWN, on('feed')],
    change:     [OWNERS_OWN, on('feed', { body: { isPaused: true } })],
    disconnect: [OWNERS_OWN, on('feed')],
    sync:       [OWNERS_OWN, on('feed', { body: {} })],
    runs:       [OWNERS_OWN, on('feed')],
    attention:  [OWNERS_OWN, on('feed')],
    answer:     [OWNERS_OWN, on('feed', { body: { answer: 'update' } })],
  },
  cabinet: {
    listings: [SIGNED_IN],
    bulk:     [SIGNED_IN, ({ draft }) => ({ body: { action: 'submit', ids: [draft.id] } })],
    copy:     [OWNER_IN_PUBLIC, on('published')],
    interest: [SIGNED_IN],
    ownerReport: ['401 404 404 ok 404', on('published')],
    export:   [SIGNED_IN],
    exportChosen: [SIGNED_IN, ({ draft }) => ({ body: { ids: [draft.id] } })],
    template: [SIGNED_IN],
  },
  desk: {
    queue:         [CURATOR],
    suppliers:     [CURATOR, given({ query: { q: 'Москва' } })],
    contactSheet:  [CURATOR, ({ people }) => ({ query: { supplierId: people.owner.id } })],
    approveSheet:  [CURATOR, ({ inReview: { id, revision } }) => ({ body: { items: [{ id, revision }] } })],
    review:        [CURATOR, on('inReview')],
    take:          [CURATOR, on('inReview')],
    leave:         [CURATOR, on('inReview')],
    rechecks:      [CURATOR],
    recheck:       [CURATOR, (world) => on('published', { body: { revision: world.published.revision, checks: ['ownership'] } })(world)],
    counts:        [CURATOR],
    overview:      [CURATOR],
    reports:       [CURATOR],
    resolveReport: [CURATOR, on('report', { body: { status: 'dismissed' } })],
    reopenReport:  [CURATOR, on('report')],
    accounts:      [CURATOR, given({ query: { email: 'owner@example.com' } })],
    account:       [CURATOR, onSeeker()],
    suspend:       [CURATOR, onSeeker({ body: REASON })],
    restore:       [CURATOR, on('suspended')],
    endSignIns:    [CURATOR, onSeeker()],
  },
  priceRequests: {
    create:   [OWNER_IN_PUBLIC, on('published', { body: { price: 9_500_000, deposit: null } })],
    createMany: [SIGNED_IN, ({ published }) => ({ body: { items: [{ listingId: published.id, terms: { price: 9_500_000 } }] } })],
    latest:   [OWNER_AND_CURATOR, on('published')],
    withdraw: [OWNER_IN_PUBLIC, ({ priceRequest }) => ({ params: { id: priceRequest.listingId, requestId: priceRequest.id } })],
    waiting:  [CURATOR],
    approve:  [CURATOR, ({ priceRequest }) => ({ body: { ids: [priceRequest.id] } })],
    refuse:   [CURATOR, ({ priceRequest }) => ({ body: { ids: [priceRequest.id], ...REASON } })],
  },
  trust: {
    addEvidence:      ['401 404 404 ok 403', on('published', { file: samplePdf() })],
    listEvidence:     [OWNER_AND_CURATOR, on('published')],
    downloadEvidence: [OWNER_AND_CURATOR, evidence],
    deleteEvidence:   ['401 404 404 ok 403', evidence],
    confirm:          [OWNER_IN_PUBLIC, on('published')],
    reportListing:    ['401 ok ok 403 ok', on('published', { body: { reason: 'duplicate' } })],
  },
  notifications: {
    list:           [SIGNED_IN],
    unread:         [SIGNED_IN],
    read:           [SEEKERS_OWN, on('notification')],
    readAll:        [SIGNED_IN],
    settings:       [SIGNED_IN],
    changeSettings: [SIGNED_IN, given({ body: { mutedKinds: ['deal_message'] } })],
    unsubscribe:    [ANYONE, ({ notification }) => ({ params: { key: notification.unsubscribeKey } })],
  },
  savedSearches: {
    list:     [SIGNED_IN],
    create:   [SIGNED_IN, given({ body: { name: 'Склады', filter: { types: ['warehouse'], q: 'склад', priceTo: 1e7, lat: 55.7, lon: 37.6 } } })],
    get:      [SEEKERS_OWN, on('search')],
    change:   [SEEKERS_OWN, on('search', { body: { filter: { city: 'Казань' } } })],
    markSeen: [SEEKERS_OWN, on('search')],
    delete:   [SEEKERS_OWN, on('search')],
  },
  companies: {
    create:              [SIGNED_IN, given({ body: AGENCY })],
    lookUp:              [SIGNED_IN, given({ query: { inn: AGENCY.inn } })],
    get:                 [ANYONE, on('company')],
    listings:            [ANYONE, on('company')],
    team:                [OWNERS_OWN, on('company')],
    change:              [OWNERS_OWN, on('company', { body: { ...AGENCY, name: 'Новое имя' } })],
    close:               ['401 404 404 409 404', on('company')],
    invite:              [OWNERS_OWN, on('company', { body: { email: 'broker@example.com', role: 'broker' } })],
    invitations:         [SIGNED_IN],
    invitation:          [INVITEES_OWN, on('invitation')],
    accept:              [INVITEES_OWN, on('invitation')],
    dropInvitation:      [OWNERS_OWN, on('invitation')],
    changeRole:          [OWNERS_OWN, onMember({ body: { role: 'admin' } })],
    removeMember:        [OWNERS_OWN, onMember()],
    moveIn:              [OWNERS_OWN, (world) => on('company', { body: { listingIds: [world.published.id] } })(world)],
    assign:              [OWNERS_OWN, (world) => on('company', { body: { listingIds: [world.companyDraft.id], userId: world.team.colleague.id } })(world)],
    addDocument:         [OWNERS_OWN, on('company', { file: samplePdf() })],
    document:            [OWNER_AND_CURATOR, on('companyDocument')],
    deleteDocument:      [OWNERS_OWN, on('companyDocument')],
    requestVerification: [OWNERS_OWN, on('company')],
    queue:               [CURATOR],
    review:              [CURATOR, on('company')],
    verify:              [CURATOR, verdict()],
    return:              [CURATOR, verdict({ remark: 'Нужна доверенность' })],
  },
  shortlists: {
    list:           [SIGNED_IN, ({ published }) => ({ query: { listingId: published.id } })],
    create:         [SIGNED_IN, ({ published }) => ({ body: { name: 'Кофейня', listingId: published.id } })],
    get:            [SEEKERS_OWN, on('shortlist')],
    rename:         [SEEKERS_OWN, on('shortlist', { body: { name: 'Пекарня' } })],
    delete:         [SEEKERS_OWN, on('shortlist')],
    workbook:       [SEEKERS_OWN, on('shortlist')],
    putItem:        [SEEKERS_OWN, inShortlist(['id', 'listingId'], { note: 'Тихий двор', status: 'viewed' })],
    removeItem:     [SEEKERS_OWN, inShortlist(['id', 'listingId'])],
    vote:           [SEEKERS_OWN, inShortlist(['id', 'listingId'], { vote: 'against' })],
    addNote:        [SEEKERS_OWN, inShortlist(['id', 'listingId'], { text: 'Тихий двор', photoIds: [] })],
    deleteNote:     [SEEKERS_OWN, inShortlist(['id', 'listingId', 'noteId'])],
    invite:         [SEEKERS_OWN, on('shortlist', { body: { email: 'partner@example.com' } })],
    join:           [SEEKERS_OWN, on('shortlist')],
    dropInvitation: [SEEKERS_OWN, inShortlist(['id', 'invitationId'])],
    removeMember:   [SEEKERS_OWN, inShortlist(['id', 'userId'])],
    share:          [SEEKERS_OWN, on('shortlist', { body: { includeNotes: true } })],
    endLink:        [SEEKERS_OWN, on('shortlist')],
    shared:         [ANYONE, inShortlist(['key'])],
  },
  // Last, since the files that deletion removes are not put back.
  privacy: { export: [SIGNED_IN], deleteMe: [SIGNED_IN] },
};

/** Every endpoint of the table, with its row. */
export const TRIALS = Object.entries(api).flatMap(([feature, endpoints]) =>
  Object.entries<Endpoint>(endpoints).map(([action, endpoint]) => {
    const name = `${feature}.${action}`;
    const row = (CASES as Record<string, Record<string, Case>>)[feature]?.[action];
    if (!row) throw new Error(`${name} needs a row in CASES`);
    const [statuses, requestIn = given({})] = row;
    return { name, endpoint, statuses: statuses.split(' '), requestIn };
  }),
);
