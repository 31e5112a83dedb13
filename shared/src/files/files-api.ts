import * as z from 'zod';
import type { Endpoints } from '../http/endpoint.ts';
import { ById } from '../validation/fields.ts';

export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
export const MAX_DOCUMENT_BYTES = 20 * 1024 * 1024;

/** The longer side of each stored size, in pixels. */
export const PHOTO_SIZES = { small: 400, medium: 800, large: 1600 } as const;
export type PhotoSize = keyof typeof PHOTO_SIZES;

export const filesApi = {
  uploadPhoto: {
    method: 'POST',
    path: '/files',
    access: 'user',
    summary: 'Upload one photo',
    upload: { maxBytes: MAX_PHOTO_BYTES },
    creates: true,
    response: ById,
  },
  photo: {
    method: 'GET',
    path: '/files/:id',
    access: 'anyone',
    summary: 'Get a photo as WebP. It is public only while a published listing shows it',
    params: ById,
    query: z.object({ size: z.enum(['small', 'medium', 'large']).optional() }),
    response: 'file',
  },
} as const satisfies Endpoints;
