import { createDecipheriv, createECDH, hkdfSync, randomBytes, randomUUID } from 'node:crypto';

/** For a device that is registered and never pushed to. The name is reserved, and leads nowhere. */
export const NO_PUSH_SERVICE = 'https://push.invalid';

export interface Shown {
  title: string;
  body: string;
  tag: string;
  data: { onActionClick: { default: { operation: string; url: string } } };
}

const derive = (secret: Buffer, salt: Buffer, info: string | Buffer, length: number) =>
  Buffer.from(hkdfSync('sha256', secret, salt, info, length));

/** A browser's side of a subscription. It decrypts by RFC 8291 and RFC 8188, with none of the sender's code. */
export function newBrowser(service = NO_PUSH_SERVICE) {
  const pair = createECDH('prime256v1');
  const [publicKey, auth] = [pair.generateKeys(), randomBytes(16)];
  const keys = { p256dh: publicKey.toString('base64url'), auth: auth.toString('base64url') };

  function decrypt(message: Buffer): Shown {
    const salt = message.subarray(0, 16);
    const senderKey = message.subarray(21, 21 + message.readUInt8(20));
    const record = message.subarray(21 + senderKey.length);
    const info = Buffer.concat([Buffer.from('WebPush: info\0'), publicKey, senderKey]);
    const secret = derive(pair.computeSecret(senderKey), auth, info, 32);
    const key = derive(secret, salt, 'Content-Encoding: aes128gcm\0', 16);
    const cipher = createDecipheriv('aes-128-gcm', key, derive(secret, salt, 'Content-Encoding: nonce\0', 12));
    cipher.setAuthTag(record.subarray(-16));
    const padded = Buffer.concat([cipher.update(record.subarray(0, -16)), cipher.final()]);
    return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)).toString()).notification;
  }

  return { address: { gateway: 'web' as const, token: `${service}/push/${randomUUID()}`, keys }, decrypt };
}
