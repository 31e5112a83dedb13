import { HttpErrorResponse } from '@angular/common/http';
import type { RefusalReply } from '#shared/http/refusal';
import type { Language, Text } from '#shared/language/language';

const NO_ANSWER: Text = {
  en: 'The server does not answer. Check your connection',
  ru: 'Сервер не отвечает. Проверьте подключение',
};
const SERVER_FAULT: Text = {
  en: 'Something went wrong on our side. Try again',
  ru: 'Что-то пошло не так на нашей стороне. Попробуйте ещё раз',
};

export class ApiFailure extends Error {
  readonly code: string;
  readonly fields: RefusalReply['fields'];

  /** @param status 0 when no answer came. */
  constructor(
    readonly status: number,
    reply: RefusalReply,
  ) {
    super(reply.message);
    this.code = reply.code;
    this.fields = reply.fields;
  }

  /** The server said no, so asking again would not help. */
  get isRefusal(): boolean {
    return this.status >= 400 && this.status < 500 && this.status !== 408;
  }
}

async function bodyOf({ error }: HttpErrorResponse): Promise<Partial<RefusalReply> | null> {
  const body: unknown = error instanceof Blob ? await new Response(error).json().catch(() => null) : error;
  return typeof body === 'object' ? body : null;
}

export async function readFailure(error: unknown, language: Language): Promise<ApiFailure> {
  if (!(error instanceof HttpErrorResponse) || error.status === 0) {
    return new ApiFailure(0, { code: 'no_answer', message: NO_ANSWER[language] });
  }
  // A proxy in front of the server answers in its own shape.
  const { code = 'internal', message = SERVER_FAULT[language], fields } = (await bodyOf(error)) ?? {};
  return new ApiFailure(error.status, { code, message, fields });
}

/** Lets a mistake in our own code travel on to the console, and not pass for a failed call. */
export function asFailure(error: unknown): ApiFailure {
  if (error instanceof ApiFailure) return error;
  throw error;
}
