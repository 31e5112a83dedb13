import { api } from '#shared/api';
import type { Endpoint } from '#shared/http/endpoint';
import { HOUR } from '#shared/time/durations';
import { FILES, LISTINGS, SCENARIOS, type Quota } from '../../../services/limits/quotas.ts';
import type { RateLimit } from '../../../services/limits/rate-limit.ts';

const hourly = (name: string, max: number): RateLimit => ({ name, max, window: HOUR });

const DOCUMENTS = hourly('documents', 200);
const POSTS = hourly('posts in deals', 600);
const REGISTRY = hourly('company look-ups', 60);
const FEED_READINGS = hourly('feed readings', 120);
const REPORTS = hourly('reports', 60);

/** Per account, for what is costly or reaches other people. Imports, the cabinet and addresses count their own. */
export const HOURLY_LIMITS = new Map<Endpoint, RateLimit>([
  [api.accounts.setWayIn, hourly('changes of ways in', 10)],
  [api.files.uploadPhoto, hourly('photos', 1500)],
  [api.trust.addEvidence, DOCUMENTS],
  [api.deals.uploadDocument, DOCUMENTS],
  [api.deals.start, hourly('deal requests', 100)],
  [api.deals.sendMessage, POSTS],
  [api.deals.makeOffer, POSTS],
  [api.deals.proposeAppointment, POSTS],
  [api.deals.proposeViewing, POSTS],
  [api.conversations.ask, hourly('questions', 200)],
  [api.conversations.sendMessage, POSTS],
  [api.conversations.proposeViewing, POSTS],
  [api.viewings.book, hourly('bookings', 30)],
  [api.conversations.report, REPORTS],
  [api.deals.report, REPORTS],
  [api.trust.reportListing, REPORTS],
  [api.push.register, hourly('push registrations', 300)],
  [api.companies.create, hourly('new companies', 10)],
  [api.companies.lookUp, REGISTRY],
  [api.companies.change, REGISTRY],
  [api.companies.requestVerification, REGISTRY],
  [api.companies.invite, hourly('invitations', 50)],
  [api.companies.addDocument, DOCUMENTS],
  [api.feeds.connect, FEED_READINGS],
  [api.feeds.change, FEED_READINGS],
  [api.feeds.sync, FEED_READINGS],
  [api.feeds.answer, FEED_READINGS],
  [api.deals.dossier, hourly('dossiers', 60)],
  [api.shortlists.invite, hourly('invitations to shortlists', 50)],
  [api.shortlists.workbook, hourly('shortlist workbooks', 120)],
  [api.leases.rentRoll, hourly('rent rolls', 120)],
  [api.leases.letter, hourly('indexation letters', 300)],
  [api.privacy.export, hourly('exports', 5)],
]);

export const QUOTAS = new Map<Endpoint, Quota[]>([
  [api.files.uploadPhoto, [FILES]],
  [api.trust.addEvidence, [FILES]],
  [api.deals.uploadDocument, [FILES]],
  [api.companies.addDocument, [FILES]],
  [api.imports.upload, [FILES]],
  [api.imports.addArchive, [FILES]],
  [api.imports.start, [FILES, LISTINGS]],
  [api.listings.create, [LISTINGS]],
  [api.cabinet.copy, [LISTINGS]],
  [api.investment.save, [SCENARIOS]],
]);
