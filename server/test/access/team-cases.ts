import { AGENCY } from '../actors/companies.ts';
import { samplePdf } from '../actors/deals.ts';
import { ANYONE, SIGNED_IN, CURATOR, SEEKERS_OWN, OWNERS_OWN, INVITEES_OWN, OWNER_AND_CURATOR, on, given, inShortlist, onMember, verdict, type Cases } from './case-terms.ts';

// prettier-ignore
/** The rows for what several people hold together. */
export const TEAM_CASES: Pick<Cases, 'companies' | 'shortlists'> = {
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
};
