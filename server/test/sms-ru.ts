import { onTestFinished } from 'vitest';
import { isPublicAddress } from '../src/utils/network.ts';
import { openStandIn, type Answer } from './stand-in.ts';

const API_ID = 'test-api-id';
const refusal = (code: number) => ({ status: 'ERROR', status_code: code, status_text: `Ошибка ${code}` });
const OK = { status: 'OK', status_code: 100 };

/** SMS.ru's `sms/send` and `my/balance` on loopback, as its documents describe them. */
export async function smsRu() {
  const sent: Record<string, string>[] = [];
  const state = {
    balance: 4122.56,
    /** The code with which each of these numbers is refused, inside an overall OK. */
    refused: {} as Record<string, number>,
    /** Given in place of any other. */
    answer: undefined as Answer | undefined,
  };

  const { url, close } = await openStandIn(({ url, body }) => {
    if (state.answer) return state.answer;
    const fields = Object.fromEntries([...url.searchParams, ...new URLSearchParams(body)]);
    const { balance } = state;
    if (fields.json !== '1') return { body: '100' };
    if (fields.api_id !== API_ID) return { body: refusal(200) };
    if (url.pathname === '/my/balance') return { body: { ...OK, balance } };
    if (url.pathname !== '/sms/send') return { status: 404, body: '' };
    if (fields.ip && !isPublicAddress(fields.ip)) return { body: refusal(507) };
    if (balance <= 0) return { body: refusal(201) };

    const code = /^7\d{10}$/.test(fields.to) ? state.refused[fields.to] : 202;
    if (!code) sent.push(fields);
    const outcome = code ? refusal(code) : { ...OK, sms_id: `000000-${sent.length}` };
    return { body: { ...OK, sms: { [fields.to]: outcome }, balance } };
  });
  onTestFinished(close);

  const textsTo = (phone: string) => sent.filter(({ to }) => `+${to}` === phone).map(({ msg }) => msg);
  return { settings: { SMSRU_API_ID: API_ID, SMSRU_API_URL: url }, state, sent, textsTo };
}
