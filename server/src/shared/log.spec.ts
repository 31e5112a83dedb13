import { expect, it } from 'vitest';
import { openLog } from './log.ts';

it('logs an error without the addresses, keys and rows that it carries', () => {
  let line = '';
  const cause = Object.assign(new Error('invalid input syntax for type uuid: "Анна Тестова"'), {
    code: '22P02',
    detail: 'Key (phone)=(+79161234567) already exists',
    params: ['123456'],
  });
  const err = new Error('550 <anna@example.com> rejected by https://maps.example.com/?access_token=pk.key', { cause });

  openLog('error', { write: (text) => (line += text) }).error({ err }, 'failed');

  expect(line).not.toMatch(/anna@|pk\.key|Анна|7916123|"123456"/);
  expect(JSON.parse(line).err).toMatchObject({
    message: '550 <[hidden]> rejected by [hidden]',
    stack: expect.arrayContaining([expect.stringContaining('log.spec.ts')]),
    cause: { code: '22P02', message: 'invalid input syntax for type uuid: [hidden]' },
  });
});

it('logs the reason of an error that is a plain object, as the job queue’s are', () => {
  let line = '';
  const err = { message: 'connect ECONNREFUSED', code: 'ECONNREFUSED', detail: 'Анна' };
  openLog('error', { write: (text) => (line += text) }).error({ err }, 'failed');
  expect(JSON.parse(line).err).toEqual({ message: 'connect ECONNREFUSED', code: 'ECONNREFUSED' });
});
