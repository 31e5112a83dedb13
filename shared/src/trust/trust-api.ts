import * as z from 'zod';
import { MAX_DOCUMENT_BYTES } from '../files/files-api.ts';
import type { Endpoints } from '../http/endpoint.ts';
import { pageOf } from '../http/page.ts';
import { Listing } from '../listings/listing.ts';
import { ById, Id } from '../validation/fields.ts';
import { Evidence, EVIDENCE_KINDS, MAX_EVIDENCE } from './evidence.ts';
import { NewListingReport, Report } from './report.ts';

const ofListing = { access: 'user', params: ById } as const;
const oneDocument = {
  path: '/listings/:id/evidence/:evidenceId',
  access: 'user',
  params: ById.extend({ evidenceId: Id }),
} as const;

export const trustApi = {
  addEvidence: {
    ...ofListing,
    method: 'POST',
    path: '/listings/:id/evidence',
    summary: 'Attach a PDF or an image that only the owner and curators see',
    query: z.object({ kind: z.enum(EVIDENCE_KINDS).optional() }),
    upload: { maxBytes: MAX_DOCUMENT_BYTES },
    creates: true,
    response: Evidence,
  },
  listEvidence: {
    ...ofListing,
    method: 'GET',
    path: '/listings/:id/evidence',
    summary: `A listing’s evidence, oldest first. There are at most ${MAX_EVIDENCE}, so this is the only page`,
    response: pageOf(Evidence),
  },
  downloadEvidence: { ...oneDocument, method: 'GET', summary: 'Download a piece of evidence', response: 'file' },
  deleteEvidence: { ...oneDocument, method: 'DELETE', summary: 'Remove a piece of evidence', response: 'nothing' },
  confirm: {
    ...ofListing,
    method: 'POST',
    path: '/listings/:id/confirm',
    summary: 'Confirm that the offer still stands',
    response: Listing,
  },
  reportListing: {
    ...ofListing,
    method: 'POST',
    path: '/listings/:id/reports',
    summary: 'Report a published listing to the curators',
    body: NewListingReport,
    creates: true,
    response: Report,
  },
} as const satisfies Endpoints;
